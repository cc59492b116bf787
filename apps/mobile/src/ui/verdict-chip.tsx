import type { Bucket } from '@alpha-gal/domain';
import type { ReactElement } from 'react';

import { Badge } from './badge.tsx';
import { VERDICTS, type VerdictSubject } from './verdicts.ts';

type VerdictChipProps = {
  bucket: Bucket;
  subject: VerdictSubject;
  /** Follows the verdict, as in "Review: gelatin" or "Safe at your level". */
  detail?: string;
};

export function VerdictChip({ bucket, subject, detail }: VerdictChipProps): ReactElement {
  const { labels, icon, color, tint } = VERDICTS[bucket];
  const separator = bucket === 'safe' ? ' ' : ': ';
  return (
    <Badge
      label={detail ? labels[subject] + separator + detail : labels[subject]}
      icon={icon}
      color={color}
      tint={tint}
    />
  );
}
