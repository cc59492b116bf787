import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import type { ReactElement } from 'react';

import { Button, Column, Screen, TabHeader, TextLink } from '../../../ui/index.ts';
import { BarcodeScanner } from '../barcode/barcode-scanner.tsx';
import { openLabelCheck, openMedicationCode } from '../navigation.ts';
import { CheckMethods } from './check-methods.tsx';
import { RecentChecks } from './recent-checks.tsx';
import { useCodeRouting } from './use-code-routing.ts';

export function ScanScreen(): ReactElement {
  const { routeCode, error, possibleNdc } = useCodeRouting();
  return (
    <Screen isTab header={<TabHeader title="Scan" />}>
      <Column gap="md">
        <BarcodeScanner
          hint="Point at a food or medicine barcode"
          onScan={routeCode}
          error={error}
          fallbackActions={
            <Button
              label="Choose a label photo"
              icon={ImageIcon}
              onPress={() => openLabelCheck({ source: 'gallery' })}
            />
          }
        />
        {possibleNdc && (
          <TextLink label="Look it up as a medicine’s NDC" onPress={() => openMedicationCode(possibleNdc)} />
        )}
        <CheckMethods />
      </Column>
      <RecentChecks />
    </Screen>
  );
}
