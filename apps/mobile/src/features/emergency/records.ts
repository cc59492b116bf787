import { getEmergencyNumber } from '@alpha-gal/domain';
import { z } from 'zod';

import { useServices } from '../../services/index.ts';
import { defineSetting, useAppSelector } from '../../store/index.ts';
import { refreshedRecords } from './bundled-records.ts';

export const customEmergencyNumber = defineSetting({
  name: 'emergency-number',
  label: 'your emergency number',
  schema: z.string().min(1),
});

export const secondDoseDeadline = defineSetting({
  name: 'second-dose-deadline',
  label: 'the second-dose timer',
  schema: z.iso.datetime(),
});

export const emergencyCollections = [
  customEmergencyNumber.collection,
  secondDoseDeadline.collection,
  refreshedRecords.collection,
];

export function useEmergencyNumber(): string {
  const { dialer } = useServices();
  return useAppSelector(customEmergencyNumber.select) ?? getEmergencyNumber(dialer.getRegionCode());
}
