import type { Bucket } from '@alpha-gal/domain';
import type { ReactElement } from 'react';

import { Badge } from './badge.tsx';
import { VERDICTS, type VerdictSubject } from './verdicts.ts';

type VerdictChipProps = {
  bucket: Bucket;
  subject: VerdictSubject;
  /** Follows the verdict, as in "Review: gelatin". */
  detail?: string;
};

export function VerdictChip({ bucket, subject, detail }: VerdictChipProps): ReactElement {
  const { labels, icon, color, tint } = VERDICTS[bucket];
  return (
    <Badge
      label={detail ? `${labels[subject]}: ${detail}` : labels[subject]}
      icon={icon}
      color={color}
      tint={tint}
    />
  );
}
