import type { EvidenceStrength, Finding } from '@alpha-gal/domain';
import type { ReactElement } from 'react';

import { Badge } from './badge.tsx';
import { Card } from './card.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { TextLink } from './text-link.tsx';
import { VERDICTS } from './verdicts.ts';

const EVIDENCE_LABELS: Record<EvidenceStrength, string> = {
  strong: 'Strong evidence',
  moderate: 'Some evidence',
  weak: 'Little evidence',
};

type FindingCardProps = { finding: Finding; title: string; onOpenSource: (url: string) => void };

export function FindingCard({ finding, title, onOpenSource }: FindingCardProps): ReactElement {
  const { icon, color, tint } = VERDICTS[finding.bucket === 'safe' ? 'unknown' : finding.bucket];
  return (
    <Card>
      <Row isSpaced isWrapping>
        <Text variant="bodyStrong">{title}</Text>
        <Badge
          label={getCauseLabel(finding)}
          icon={finding.bucket === 'safe' ? undefined : icon}
          color={color}
          tint={tint}
        />
      </Row>
      <Text color="secondaryText">{finding.reason}</Text>
      <Row isSpaced isWrapping>
        <TextLink
          size="detail"
          label={`Source: ${finding.source.title}`}
          onPress={() => onOpenSource(finding.source.url)}
        />
        {finding.cause !== 'unknown' && (
          <Text variant="caption" color="secondaryText">
            {EVIDENCE_LABELS[finding.ingredient.evidence]}
          </Text>
        )}
      </Row>
    </Card>
  );
}

export function getCauseLabel({ cause, minLevelFlag }: Finding): string {
  return {
    reacts: 'You react to this',
    likely: 'Likely trigger',
    possible: 'Possible trigger',
    unknown: 'Contents unknown',
    tolerated: 'You tolerate this',
    'below-level': `Flagged from level ${minLevelFlag}`,
  }[cause];
}
