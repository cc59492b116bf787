import type { ChainRecord, Disclosure } from '@alpha-gal/domain';
import type { Icon } from 'phosphor-react-native';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { ForkKnifeIcon } from 'phosphor-react-native/src/icons/ForkKnife';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';

import { useOpenUrl } from '../../../services/index.ts';
import {
  Column,
  formatMonth,
  ListCard,
  ListRow,
  Notice,
  Text,
  TextLink,
  useColors,
} from '../../../ui/index.ts';

const NOT_DISCLOSED = 'Not disclosed – ask';

export function KitchenFacts({ chain }: { chain: ChainRecord }): ReactElement {
  const { fryingFat, crossContacts = [], dishDisclosures = [] } = chain;
  const isFatMammal = fryingFat?.origin === 'mammal';
  return (
    <Column gap="md">
      {isFatMammal && (
        <Notice
          tone="avoid"
          icon={WarningIcon}
          title={`Fried in ${fryingFat.name}`}
          message={fryingFat.summary}
        >
          <DisclosureSource disclosure={fryingFat} />
        </Notice>
      )}
      <ListCard>
        {!isFatMammal && (
          <FactRow
            icon={DropIcon}
            title={fryingFat ? `Fried in ${fryingFat.name}` : 'Cooking fat'}
            disclosure={fryingFat}
          />
        )}
        {crossContacts.length === 0 && <FactRow icon={FireIcon} title="Shared grill or fryer" />}
        {crossContacts.map((contact) => (
          <FactRow
            key={contact.summary}
            icon={FireIcon}
            title={contact.isSharedWithMammalMeat ? 'Equipment is shared with meat' : 'Cross-contact'}
            disclosure={contact}
          />
        ))}
        {dishDisclosures
          .filter(({ ingredient }) => ingredient.name !== fryingFat?.name)
          .map((disclosure) => (
            <FactRow
              key={disclosure.summary}
              icon={ForkKnifeIcon}
              title={`Some dishes have ${disclosure.ingredient.name}`}
              disclosure={disclosure}
            />
          ))}
      </ListCard>
    </Column>
  );
}

type FactRowProps = { icon: Icon; title: string; disclosure?: Disclosure };

function FactRow({ icon: FactIcon, title, disclosure }: FactRowProps): ReactElement {
  const colors = useColors();
  const color = disclosure ? colors.brand : colors.secondaryText;
  return (
    <ListRow
      leading={<FactIcon size={26} color={color} duotoneColor={color} weight="duotone" />}
      title={title}
      subtitle={disclosure?.summary ?? NOT_DISCLOSED}
    >
      {disclosure && <DisclosureSource disclosure={disclosure} />}
    </ListRow>
  );
}

function DisclosureSource({ disclosure: { source, sourceDate } }: { disclosure: Disclosure }): ReactElement {
  const openUrl = useOpenUrl();
  const { url } = source;
  const label = `${source.title}, ${sourceDate ? formatMonth(sourceDate) : 'undated'}`;
  return url ? (
    <TextLink size="detail" label={label} onPress={() => openUrl(url)} />
  ) : (
    <Text variant="caption" color="secondaryText">
      {label}
    </Text>
  );
}
