import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@alpha-gal/domain';
import pillEmoji from '@lobehub/fluent-emoji-3d/assets/1f48a.webp';
import { type ReactElement, useState } from 'react';
import { useDebounce } from 'use-debounce';

import {
  BackButton,
  Column,
  Disclaimer,
  EmptyState,
  Row,
  Screen,
  ScreenContent,
  SearchField,
} from '../../../ui/index.ts';
import { SearchResults } from './search-results.tsx';

const TYPING_DELAY_MS = 150;

export function MedicationSearchScreen(): ReactElement {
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
              autoFocus
              maxLength={MAX_QUERY_LENGTH}
              value={text}
              onChangeText={setText}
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
          />
        </ScreenContent>
      )}
    </Screen>
  );
}
