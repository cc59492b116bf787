import { EMERGENCY_MEDICATIONS } from '@alpha-gal/catalog';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmergencyProduct } from './emergency-product.tsx';

export function EmergencyProductScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = EMERGENCY_MEDICATIONS.find(({ sourceId }) => sourceId === id);
  return record ? <EmergencyProduct record={record} /> : <Redirect href="/emergency" />;
}
