import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@alpha-gal/domain';
import pillEmoji from '@lobehub/fluent-emoji-3d/assets/1f48a.webp';
import { router } from 'expo-router';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { type ReactElement, useState } from 'react';
import { useDebounce } from 'use-debounce';

import {
  BackButton,
  Button,
  Column,
  Disclaimer,
  EmptyState,
  Row,
  Screen,
  ScreenContent,
  SearchField,
  Touchable,
  useColors,
} from '../../../ui/index.ts';
import { SearchResults } from './search-results.tsx';

const TYPING_DELAY_MS = 150;

export function MedicationSearchScreen(): ReactElement {
  const colors = useColors();
  const [text, setText] = useState('');
  const [term] = useDebounce(text.trim().toLowerCase(), TYPING_DELAY_MS);
  return (
    <Screen
      isFixed
      header={
        <Row gap="md">
          <BackButton />
          <Column isFlexible>
            <SearchField
              label="Search a medication"
              placeholder="Name or NDC"
              autoFocus
              maxLength={MAX_QUERY_LENGTH}
              value={text}
              onChangeText={setText}
              accessory={
                <Touchable aria-label="Scan a package" onPress={openScanner} style={{ alignItems: 'center' }}>
                  <BarcodeIcon size={24} color={colors.text} />
                </Touchable>
              }
            />
          </Column>
        </Row>
      }
      footer={<Disclaimer />}
    >
      {term.length >= MIN_QUERY_LENGTH ? (
        <SearchResults term={term} />
      ) : (
        <ScreenContent>
          <EmptyState
            emoji={pillEmoji}
            title="Which medication?"
            message="Type a brand, an active ingredient, or the NDC number from the package. The NDC finds your exact product."
          >
            <Button variant="secondary" icon={BarcodeIcon} label="Scan the bottle" onPress={openScanner} />
            <Button
              variant="plain"
              label="My medications"
              onPress={() => router.push('/medications/saved')}
            />
          </EmptyState>
        </ScreenContent>
      )}
    </Screen>
  );
}

function openScanner(): void {
  router.push('/medications/scan');
}
