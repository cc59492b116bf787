import type { Finding, Rating, SensitivityLevel } from '@alpha-gal/domain';
import { compact, partition, uniq } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Button, Column, Footnote, Notice, Row, Section, VerdictScreen } from '../../../ui/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { openLabelCheck, returnToScanTab } from '../navigation.ts';
import { type FoodCheck, getCheckTitle } from '../records.ts';
import { useRatedCheck } from '../use-rated-check.ts';
import { FindingRows } from './finding-rows.tsx';
import { FindingSheet } from './finding-sheet.tsx';
import { HighlightedLabel } from './highlighted-label.tsx';
import { UnknownParts } from './unknown-parts.tsx';

type CheckResultProps = {
  check: FoodCheck;
  details: string[];
  /** Makes photographing the label the primary button. */
  needsPhoto?: boolean;
  /** Shown under the flagged ingredients. */
  notices?: ReactNode;
  labelAccessory?: ReactNode;
  children?: ReactNode;
};

export function CheckResult({
  check,
  details,
  needsPhoto,
  notices,
  labelAccessory,
  children,
}: CheckResultProps): ReactElement {
  const { sensitivityLevel } = useSensitivityProfile();
  const { rating, claimConflicts } = useRatedCheck(check);
  const [selectedFinding, setSelectedFinding] = useState<Finding | null>(null);
  const [unflagged, flagged] = partition(rating.findings, ({ bucket }) => bucket === 'safe');

  const actions = (
    <Row align="stretch">
      <Button label="Log it" variant="secondary" isFlexible onPress={() => openMealForm(check, rating)} />
      {needsPhoto ? (
        <Column style={{ flex: 2 }}>
          <Button
            label="Photograph the label"
            onPress={() => openLabelCheck({ source: 'camera', gtin: check.gtin ?? undefined })}
          />
        </Column>
      ) : (
        <Button label="Scan another" isFlexible onPress={returnToScanTab} />
      )}
    </Row>
  );

  return (
    <VerdictScreen
      rating={rating}
      subject="food"
      title={getCheckTitle(check)}
      details={details}
      actions={actions}
    >
      {flagged.length > 0 && <FindingRows findings={flagged} onSelect={setSelectedFinding} />}
      {claimConflicts.map(({ name, range }) => (
        <Notice
          key={range.start}
          title={`The label says “${name}”`}
          message="Its own ingredients disagree, so we went by the ingredients."
        />
      ))}
      <UnknownParts rating={rating} />
      {notices}
      {check.text !== '' && (
        <Section title="What the label says" accessory={labelAccessory}>
          <HighlightedLabel text={check.text} rating={rating} onSelect={setSelectedFinding} />
          <Footnote message={describeCoverage(rating, sensitivityLevel)} />
        </Section>
      )}
      {unflagged.length > 0 && (
        <Section title="Not flagged for you">
          <FindingRows findings={unflagged} onSelect={setSelectedFinding} />
        </Section>
      )}
      {children}
      {selectedFinding && <FindingSheet finding={selectedFinding} onClose={() => setSelectedFinding(null)} />}
    </VerdictScreen>
  );
}

function describeCoverage(
  { completeness, unrecognizedNames, findings }: Rating,
  level: SensitivityLevel,
): string {
  return compact([
    completeness === 'complete' && unrecognizedNames.length === 0 && 'Every ingredient was recognized.',
    `Rated for your level ${level}.`,
    findings.some(({ range }) => range) && 'Tap a marked word to see why.',
  ]).join(' ');
}

function openMealForm(check: FoodCheck, { bucket, findings }: Rating): void {
  router.push({
    pathname: '/log/meal',
    params: {
      name: getCheckTitle(check),
      bucket,
      method: check.method,
      barcode: check.gtin ?? undefined,
      ingredientKeys: uniq(findings.map(({ key }) => key)).join(',') || undefined,
    },
  });
}
