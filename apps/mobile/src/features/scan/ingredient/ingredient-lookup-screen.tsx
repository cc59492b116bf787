import { parseLabel, rateIngredients } from '@alpha-gal/domain';
import testTubeEmoji from '@lobehub/fluent-emoji-3d/assets/1f9ea.webp';
import { type ReactElement, useState } from 'react';
import { useDebounce } from 'use-debounce';

import {
  Disclaimer,
  EmptyState,
  FilterChip,
  Row,
  Screen,
  SearchField,
  StackHeader,
} from '../../../ui/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { IngredientVerdict } from './ingredient-verdict.tsx';

const MAX_TERM_LENGTH = 100;
/** Keeps "pea" from showing Safe on the way to "peameal bacon". */
const TYPING_DELAY_MS = 350;
const EXAMPLE_TERMS = ['Carrageenan', 'Gelatin', 'Natural flavors', 'Whey', 'Cocoa butter', 'Tallow'];

export function IngredientLookupScreen(): ReactElement {
  const profile = useSensitivityProfile();
  const [input, setInput] = useState('');
  const [term] = useDebounce(input.trim(), TYPING_DELAY_MS);
  return (
    <Screen
      header={
        <>
          <StackHeader title="Look up an ingredient" />
          <SearchField
            label="Ingredient name"
            value={input}
            onChangeText={setInput}
            maxLength={MAX_TERM_LENGTH}
            autoFocus
          />
        </>
      }
      footer={<Disclaimer />}
    >
      {term === '' ? (
        <EmptyState
          emoji={testTubeEmoji}
          title="What’s that ingredient?"
          message="Type a name or an E number from a label."
        >
          <Row isWrapping style={{ justifyContent: 'center' }}>
            {EXAMPLE_TERMS.map((example) => (
              <FilterChip key={example} label={example} onPress={() => setInput(example)} />
            ))}
          </Row>
        </EmptyState>
      ) : (
        <IngredientVerdict
          term={term}
          rating={rateIngredients(parseLabel(term), profile)}
          onSelectName={setInput}
        />
      )}
    </Screen>
  );
}
