import { type MenuItem, type RatedDish, rateMenu, toLocalDay } from '@alpha-gal/domain';
import { useMemo } from 'react';

import { useCurrentDate } from '../../services/index.ts';
import { useSensitivityProfile } from '../sensitivity/index.ts';

export function useRatedDishes(menuItems: MenuItem[]): RatedDish[] {
  const profile = useSensitivityProfile();
  const currentDay = toLocalDay(useCurrentDate());
  return useMemo(() => rateMenu(menuItems, profile, currentDay), [menuItems, profile, currentDay]);
}
