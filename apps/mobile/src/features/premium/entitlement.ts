import { z } from 'zod';

import { useCurrentDate } from '../../services/index.ts';
import { defineSetting, type RootState, useAppSelector } from '../../store/index.ts';

/** Stored, so that premium lasts offline until it expires. */
export const premiumUntil = defineSetting({
  name: 'premium-until',
  label: 'your Premium status',
  schema: z.iso.datetime(),
});

export function selectIsPremium(state: RootState, currentDate: Date): boolean {
  const expiry = premiumUntil.select(state);
  return expiry !== undefined && new Date(expiry) > currentDate;
}

export function useIsPremium(): boolean {
  const currentDate = useCurrentDate();
  return useAppSelector((state) => selectIsPremium(state, currentDate));
}
