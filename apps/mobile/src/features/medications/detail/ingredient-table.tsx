import {
  type Finding,
  formatIngredientName,
  type IngredientList,
  type Rating,
  type UnrecognizedName,
} from '@alpha-gal/domain';
import { sortBy, uniqBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { useOpenUrl } from '../../../services/index.ts';
import {
  FindingCard,
  getCauseLabel,
  ListCard,
  ListRow,
  Section,
  Sheet,
  Text,
  VerdictChip,
} from '../../../ui/index.ts';

type IngredientTableProps = { ingredientList: IngredientList; rating: Rating };

export function IngredientTable({ ingredientList, rating }: IngredientTableProps): ReactElement | null {
  const openUrl = useOpenUrl();
  const [selectedFinding, setSelectedFinding] = useState<Finding | null>(null);
  const entries = sortBy(
    uniqBy<UnrecognizedName, string>(
      [...rating.findings, ...rating.unrecognizedNames, ...ingredientList.ingredients],
      ({ name }) => name,
    ),
    [({ role }) => role !== 'active'],
  );
  if (entries.length === 0) return null;

  return (
    <Section
      title={rating.completeness === 'complete' ? 'All ingredients' : 'Known ingredients'}
      accessory={
        <Text variant="detail" color="secondaryText">
          {entries.length}
        </Text>
      }
    >
      <ListCard>
        {entries.map(({ name, role }) => {
          const finding = rating.findings.find((candidate) => candidate.name === name);
          const isUnrecognized = rating.unrecognizedNames.some((candidate) => candidate.name === name);
          return (
            <ListRow
              key={name}
              isPlain
              title={formatIngredientName(name)}
              subtitle={
                role &&
                {
                  active: 'Active ingredient',
                  implied: 'From the product’s name or form',
                  inactive: undefined,
                }[role]
              }
              status={
                finding ? (
                  <FindingStatus finding={finding} />
                ) : (
                  isUnrecognized && <VerdictChip bucket="unknown" subject="medication" />
                )
              }
              onPress={finding && (() => setSelectedFinding(finding))}
            />
          );
        })}
      </ListCard>
      {selectedFinding && (
        <Sheet onClose={() => setSelectedFinding(null)}>
          <FindingCard
            finding={selectedFinding}
            title={formatIngredientName(selectedFinding.name)}
            onOpenSource={openUrl}
          />
        </Sheet>
      )}
    </Section>
  );
}

function FindingStatus({ finding }: { finding: Finding }): ReactElement {
  if (finding.bucket !== 'safe') return <VerdictChip bucket={finding.bucket} subject="medication" />;
  return (
    <Text variant="detailStrong" color="brand">
      {getCauseLabel(finding)}
    </Text>
  );
}
