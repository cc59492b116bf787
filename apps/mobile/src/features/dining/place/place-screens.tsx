import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { ChefHatIcon } from 'phosphor-react-native/src/icons/ChefHat';
import { type ReactElement, type ReactNode, useState } from 'react';

import { CacheNotice } from '../../../store/index.ts';
import { Button, Disclaimer, Screen, SegmentedControl, StackHeader } from '../../../ui/index.ts';
import { RestaurantReviews } from '../../community/index.ts';
import { describeRestaurant, formatAddress, joinFacts } from '../descriptions.ts';
import { openChefCard } from '../navigation.ts';
import { useGetMenuQuery, useGetRestaurantQuery } from '../queries.ts';
import { PendingScreen } from '../request-state.tsx';
import { KitchenFacts } from './kitchen-facts.tsx';
import { MenuList } from './menu-list.tsx';
import { PlaceTitle } from './place-title.tsx';
import { RestaurantActions } from './restaurant-actions.tsx';

const SECTIONS = [
  { value: 'menu', label: 'Menu' },
  { value: 'reviews', label: 'Reviews' },
] as const;

export function RestaurantScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; distanceMiles?: string }>();
  const [section, setSection] = useState<'menu' | 'reviews'>('menu');
  const restaurantRequest = useGetRestaurantQuery(params.id);
  const restaurant = restaurantRequest.currentData?.value;
  const menuRequest = useGetMenuQuery(restaurant?.chainKey ?? skipToken);
  if (!restaurant) return <PendingScreen request={restaurantRequest} />;
  if (!menuRequest.currentData) return <PendingScreen request={menuRequest} />;

  const { value: menu, cachedAt } = menuRequest.currentData;
  const distanceMiles = Number(params.distanceMiles) >= 0 ? Number(params.distanceMiles) : null;
  const overview = (
    <>
      <PlaceTitle
        chain={menu.chain}
        details={[describeRestaurant(restaurant, distanceMiles), formatAddress(restaurant)]}
      />
      {section === 'menu' && <CacheNotice cachedAt={cachedAt} />}
      <KitchenFacts chain={menu.chain} />
      <SegmentedControl label="Menu or reviews" options={SECTIONS} value={section} onChange={setSection} />
    </>
  );
  return (
    <PlaceFrame actions={<RestaurantActions restaurant={restaurant} />}>
      {section === 'menu' ? (
        <MenuList menu={menu}>{overview}</MenuList>
      ) : (
        <RestaurantReviews restaurant={restaurant}>{overview}</RestaurantReviews>
      )}
    </PlaceFrame>
  );
}

/** A chain's menu, without one of its locations. */
export function ChainScreen(): ReactElement {
  const { chainKey } = useLocalSearchParams<{ chainKey: string }>();
  const menuRequest = useGetMenuQuery(chainKey);
  if (!menuRequest.currentData) return <PendingScreen request={menuRequest} />;

  const { value: menu, cachedAt } = menuRequest.currentData;
  return (
    <PlaceFrame>
      <MenuList menu={menu}>
        <PlaceTitle chain={menu.chain} details={[joinFacts([menu.chain.cuisine, 'The chain’s US menu'])]} />
        <CacheNotice cachedAt={cachedAt} />
        <KitchenFacts chain={menu.chain} />
      </MenuList>
    </PlaceFrame>
  );
}

function PlaceFrame({ actions, children }: { actions?: ReactNode; children: ReactNode }): ReactElement {
  return (
    <Screen
      isFixed
      header={<StackHeader>{actions}</StackHeader>}
      footer={
        <>
          <Button icon={ChefHatIcon} label="Show chef card" onPress={openChefCard} />
          <Disclaimer />
        </>
      }
    >
      {children}
    </Screen>
  );
}
