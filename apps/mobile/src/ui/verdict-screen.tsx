import { describeRating, type Rating } from '@alpha-gal/domain';
import type { ReactElement, ReactNode } from 'react';

import { BandScreen } from './band-screen.tsx';
import { bandColors } from './colors.ts';
import { Disclaimer } from './disclaimer.tsx';
import { StackHeader } from './headers.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { VERDICTS, type VerdictSubject } from './verdicts.ts';

const MAX_LARGE_LABEL_LENGTH = 10;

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
  const { labels, icon: VerdictIcon } = VERDICTS[rating.bucket];
  const isLabelLarge = labels[subject].length <= MAX_LARGE_LABEL_LENGTH;
  const summary = describeRating(rating).join(' ');
  const textStyle = { color: colors.text };
  const band = (
    <>
      <Row gap="md">
        <VerdictIcon size={isLabelLarge ? 44 : 40} color={colors.text} weight="fill" />
        <Text role="heading" variant={isLabelLarge ? 'verdict' : 'title'} style={textStyle}>
          {labels[subject]}
        </Text>
      </Row>
      {summary !== '' && (
        <Text variant="bodyStrong" style={textStyle}>
          {summary}
        </Text>
      )}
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
