import { isEmergencyProduct, type MedicationDetail } from '@alpha-gal/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { Cached } from '../../../store/index.ts';
import { EmergencyProduct } from '../../emergency/index.ts';
import { QuotaGate } from '../quota/quota-gate.tsx';
import { SaveButton } from '../saved/save-button.tsx';
import { MedicationLoader } from './medication-loader.tsx';

type MedicationRouteProps = { children: (medication: Cached<MedicationDetail>) => ReactElement };

/** Guards each screen that rates the product in the route's `id`: epinephrine is never rated, and the rest counts against the quota. */
export function MedicationRoute({ children }: MedicationRouteProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <MedicationLoader id={id}>
      {(medication) =>
        isEmergencyProduct(medication.value.record) ? (
          <EmergencyProduct
            record={medication.value.record}
            headerActions={<SaveButton medication={medication.value} />}
          />
        ) : (
          <QuotaGate key={id} product={{ sourceId: id, isEmergency: false }}>
            {children(medication)}
          </QuotaGate>
        )
      }
    </MedicationLoader>
  );
}
