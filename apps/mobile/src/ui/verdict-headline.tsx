import type { Bucket } from '@alpha-gal/domain';
import type { ReactElement } from 'react';

import { bandColors } from './colors.ts';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { VERDICTS, type VerdictSubject } from './verdicts.ts';

const MAX_LARGE_LABEL_LENGTH = 10;

type VerdictHeadlineProps = { bucket: Bucket; subject: VerdictSubject };

/** The verdict's icon and word, for use on its band. */
export function VerdictHeadline({ bucket, subject }: VerdictHeadlineProps): ReactElement {
  const color = bandColors[bucket].text;
  const { labels, icon: VerdictIcon } = VERDICTS[bucket];
  const isLabelLarge = labels[subject].length <= MAX_LARGE_LABEL_LENGTH;
  return (
    <Row gap="md">
      <VerdictIcon size={isLabelLarge ? 44 : 40} color={color} weight="fill" />
      {/* Scaled up, "Unknown" would break in two on a small phone. */}
      <Text
        role="heading"
        variant={isLabelLarge ? 'verdict' : 'title'}
        maxFontSizeMultiplier={1}
        style={{ color }}
      >
        {labels[subject]}
      </Text>
    </Row>
  );
}
