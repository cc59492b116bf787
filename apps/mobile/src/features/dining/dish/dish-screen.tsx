import type { ChainRecord, RatedDish } from '@alpha-gal/domain';
import { uniqBy, upperFirst } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { ChefHatIcon } from 'phosphor-react-native/src/icons/ChefHat';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import type { ReactElement } from 'react';

import { useOpenUrl } from '../../../services/index.ts';
import { CacheNotice } from '../../../store/index.ts';
import { Button, FindingCard, formatMonth, IconButton, Section, VerdictScreen } from '../../../ui/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { joinFacts } from '../descriptions.ts';
import { logDish, openChefCard } from '../navigation.ts';
import { useGetMenuQuery } from '../queries.ts';
import { NotListedScreen, PendingScreen } from '../request-state.tsx';
import { useRatedDishes } from '../use-rated-dishes.ts';
import { AskNotice } from './ask-notice.tsx';
import { DishIngredients } from './dish-ingredients.tsx';

export function DishScreen(): ReactElement {
  const { id, chainKey = '' } = useLocalSearchParams<{ id: string; chainKey?: string }>();
  const request = useGetMenuQuery(chainKey);
  const [dish] = useRatedDishes(request.currentData?.value.menuItems.filter((item) => item.id === id) ?? []);

  if (!request.currentData) return <PendingScreen request={request} />;
  if (!dish) return <NotListedScreen />;
  return (
    <DishVerdict
      dish={dish}
      chain={request.currentData.value.chain}
      cachedAt={request.currentData.cachedAt}
    />
  );
}

type DishVerdictProps = { dish: RatedDish; chain: ChainRecord; cachedAt: string | null };

function DishVerdict({ dish, chain, cachedAt }: DishVerdictProps): ReactElement {
  const { item, rating } = dish;
  const openUrl = useOpenUrl();
  const { sensitivityLevel } = useSensitivityProfile();

  return (
    <VerdictScreen
      rating={rating}
      subject="food"
      title={item.name}
      details={[joinFacts([chain.name, `Menu from ${formatMonth(item.sourceDate)}`])]}
      headerActions={<IconButton icon={ChefHatIcon} label="Show chef card" onPress={openChefCard} />}
      actions={
        <Button icon={PlusCircleIcon} label="Log this item" onPress={() => logDish(dish, chain.name)} />
      }
    >
      <CacheNotice cachedAt={cachedAt} />
      {rating.bucket === 'unknown' && <AskNotice dish={dish} />}
      {rating.findings.length > 0 && (
        <Section title={`At your level ${sensitivityLevel}`}>
          {uniqBy(rating.findings, ({ key }) => key).map((finding) => (
            <FindingCard
              key={finding.key}
              finding={finding}
              title={upperFirst(finding.name.toLowerCase())}
              onOpenSource={openUrl}
            />
          ))}
        </Section>
      )}
      <DishIngredients dish={dish} />
    </VerdictScreen>
  );
}
