import type { Restaurant } from '@alpha-gal/domain';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useOpenUrl, useServices } from '../../../services/index.ts';
import { IconButton, useShowToast } from '../../../ui/index.ts';

export function RestaurantActions({ restaurant }: { restaurant: Restaurant }): ReactElement {
  const { dialer } = useServices();
  const openUrl = useOpenUrl();
  const showToast = useShowToast();
  const { phone } = restaurant;

  function callRestaurant(phoneNumber: string): void {
    dialer
      .openDialer(phoneNumber.replaceAll(/[^\d+]/g, ''))
      .catch(() => showToast({ message: `This phone couldn’t call ${phoneNumber}.` }));
  }

  return (
    <>
      <IconButton
        icon={NavigationArrowIcon}
        label="Directions"
        onPress={() => openUrl(getDirectionsUrl(restaurant))}
      />
      {phone && <IconButton icon={PhoneIcon} label="Call" onPress={() => callRestaurant(phone)} />}
    </>
  );
}

function getDirectionsUrl({ lat, lng }: Restaurant): string {
  return Platform.OS === 'android'
    ? `geo:0,0?q=${lat},${lng}`
    : `https://maps.apple.com/?daddr=${lat},${lng}`;
}
