import { formatIngredientName, type Rating } from '@alpha-gal/domain';
import { uniq, uniqBy } from 'es-toolkit';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import type { ReactElement } from 'react';

import { useOpenUrl } from '../../../services/index.ts';
import { Column, FindingCard, Notice } from '../../../ui/index.ts';

export function RecipeFindings({ rating }: { rating: Rating }): ReactElement | null {
  const openUrl = useOpenUrl();
  const unrecognizedNames = uniq(rating.unrecognizedNames.map(({ name }) => `“${name}”`));
  const findings = uniqBy(rating.findings, ({ key, name }) => `${key}/${name.toLowerCase()}`);
  if (findings.length + unrecognizedNames.length === 0) return null;
  return (
    <Column gap="md">
      {findings.map((finding) => (
        <FindingCard
          key={`${finding.key}/${finding.name}`}
          finding={finding}
          title={formatIngredientName(finding.name)}
          onOpenSource={openUrl}
        />
      ))}
      {unrecognizedNames.length > 0 && (
        <Notice
          icon={QuestionIcon}
          title={`Not recognized: ${unrecognizedNames.join(', ')}`}
          message="We can’t tell whether this comes from a mammal."
        />
      )}
    </Column>
  );
}
