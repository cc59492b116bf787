import { describeRating, type Rating, searchTriggers } from '@alpha-gal/domain';
import { uniqBy, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useOpenUrl } from '../../../services/index.ts';
import {
  bandColors,
  Card,
  Column,
  FindingCard,
  ListCard,
  ListRow,
  Section,
  Text,
  VerdictHeadline,
} from '../../../ui/index.ts';

const MAX_SUGGESTION_COUNT = 5;

type IngredientVerdictProps = { term: string; rating: Rating; onSelectName: (name: string) => void };

export function IngredientVerdict({ term, rating, onSelectName }: IngredientVerdictProps): ReactElement {
  const openUrl = useOpenUrl();
  const findings = uniqBy(rating.findings, ({ key }) => key);
  const suggestions = findings.length === 0 ? suggestNames(term) : [];
  const summary = describeVerdict(rating);
  const band = bandColors[rating.bucket];
  return (
    <>
      <Column gap="md">
        <Card style={{ backgroundColor: band.background, borderWidth: 0 }}>
          <VerdictHeadline bucket={rating.bucket} subject="food" />
          <Text variant="section" style={{ color: band.text }}>
            {upperFirst(term)}
          </Text>
          {summary !== '' && <Text style={{ color: band.text }}>{summary}</Text>}
        </Card>
        {findings.map((finding) => (
          <FindingCard
            key={finding.key}
            finding={finding}
            title={findings.length > 1 ? finding.ingredient.name : 'Why it matters'}
            onOpenSource={openUrl}
          />
        ))}
      </Column>
      {suggestions.length > 0 && (
        <Section title="Did you mean">
          <ListCard>
            {suggestions.map((name) => (
              <ListRow key={name} title={upperFirst(name)} isPlain onPress={() => onSelectName(name)} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

function describeVerdict(rating: Rating): string {
  if (rating.findings.length > 0) return describeRating(rating).join(' ');
  return rating.bucket === 'safe'
    ? 'This doesn’t come from a mammal. A product that contains it can still have other ingredients that do.'
    : 'We don’t recognize this name, so we can’t call it safe. Check the spelling, or ask the maker where it comes from.';
}

function suggestNames(term: string): string[] {
  const prefix = term.toLowerCase();
  const names = searchTriggers(term)
    .flatMap(({ name, otherNames }) => [name, ...otherNames])
    .map((name) => name.toLowerCase())
    .filter((name) => name.startsWith(prefix) && name !== prefix);
  return [...new Set(names)].slice(0, MAX_SUGGESTION_COUNT);
}
