import memoEmoji from '@lobehub/fluent-emoji-3d/assets/1f4dd.webp';
import cameraEmoji from '@lobehub/fluent-emoji-3d/assets/1f4f8.webp';
import searchEmoji from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import { router } from 'expo-router';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import type { ReactElement } from 'react';

import { ActionTiles, Button, Column, Screen, TabHeader, TextLink } from '../../../ui/index.ts';
import { BarcodeScanner } from '../barcode/barcode-scanner.tsx';
import { openLabelCheck, openMedicationCode } from '../navigation.ts';
import { RecentChecks } from './recent-checks.tsx';
import { useCodeRouting } from './use-code-routing.ts';

const CHECK_METHODS = [
  { label: 'Photograph a label', emoji: cameraEmoji, onPress: () => openLabelCheck({ source: 'camera' }) },
  { label: 'Type or paste a list', emoji: memoEmoji, onPress: () => openLabelCheck() },
  { label: 'Look up an ingredient', emoji: searchEmoji, onPress: () => router.push('/check/ingredient') },
];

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
        <ActionTiles actions={CHECK_METHODS} />
      </Column>
      <RecentChecks />
    </Screen>
  );
}
