import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/index.ts';
import { selectBundledRecords } from './bundled-records.ts';
import { EmergencyProduct } from './emergency-product.tsx';

export function EmergencyProductScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useAppSelector(selectBundledRecords).emergency.find(({ sourceId }) => sourceId === id);
  return record ? <EmergencyProduct record={record} /> : <Redirect href="/emergency" />;
}
