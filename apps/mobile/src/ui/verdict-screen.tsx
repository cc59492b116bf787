import { describeRating, type Rating } from '@alpha-gal/domain';
import type { ReactElement, ReactNode } from 'react';

import { BandScreen } from './band-screen.tsx';
import { bandColors } from './colors.ts';
import { Disclaimer } from './disclaimer.tsx';
import { StackHeader } from './headers.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { VerdictHeadline } from './verdict-headline.tsx';
import type { VerdictSubject } from './verdicts.ts';

type VerdictScreenProps = {
  rating: Rating;
  subject: VerdictSubject;
  title: string;
  /** Lines under the title, such as the maker and the date of the data. */
  details: string[];
  headerActions?: ReactNode;
  /** The buttons above the disclaimer. */
  actions?: ReactNode;
  children: ReactNode;
};

/** The frame of every verdict. It always states the rating's limits and the disclaimer. */
export function VerdictScreen({
  rating,
  subject,
  title,
  details,
  headerActions,
  actions,
  children,
}: VerdictScreenProps): ReactElement {
  const colors = bandColors[rating.bucket];
  const textStyle = { color: colors.text };
  const summary = describeRating(rating).join(' ');
  const summaryText = summary !== '' && (
    <Text variant="bodyStrong" style={textStyle}>
      {summary}
    </Text>
  );
  // Right under "Avoid", "The ingredient list is incomplete" would read as its reason.
  const isFlagged = rating.bucket === 'avoid' || rating.bucket === 'caution';
  const band = (
    <>
      <VerdictHeadline bucket={rating.bucket} subject={subject} />
      {!isFlagged && summaryText}
      <Column gap="xs">
        <Text variant="section" style={textStyle}>
          {title}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="detail" style={textStyle}>
            {detail}
          </Text>
        ))}
      </Column>
      {isFlagged && summaryText}
    </>
  );
  return (
    <BandScreen
      colors={colors}
      header={<StackHeader>{headerActions}</StackHeader>}
      band={band}
      footer={
        <>
          {actions}
          <Disclaimer />
        </>
      }
    >
      {children}
    </BandScreen>
  );
}
