import { type Finding, type LabelSegment, type Rating, segmentLabel } from '@alpha-gal/domain';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { Card, fonts, spacing, Text, useColors, VERDICTS } from '../../../ui/index.ts';

type HighlightedLabelProps = { text: string; rating: Rating; onSelect: (finding: Finding) => void };

export function HighlightedLabel({ text, rating, onSelect }: HighlightedLabelProps): ReactElement {
  return (
    <Card>
      <Text style={styles.label}>
        {segmentLabel(text, rating).map((segment) => (
          <Segment key={segment.start} segment={segment} onSelect={onSelect} />
        ))}
      </Text>
    </Card>
  );
}

type SegmentProps = { segment: LabelSegment; onSelect: (finding: Finding) => void };

function Segment({ segment: { text, mark }, onSelect }: SegmentProps): ReactElement {
  const colors = useColors();
  // A photo's line breaks follow the package's width, not the phone's.
  const flowingText = text.replaceAll(/\s+/g, ' ');
  if (mark === null) return <>{flowingText}</>;

  const { color, tint, labels } = VERDICTS[mark === 'unrecognized' ? 'unknown' : mark.bucket];
  const highlight = [styles.highlight, { color: colors[color], backgroundColor: colors[tint] }];
  if (mark === 'unrecognized') return <NativeText style={highlight}>{flowingText}</NativeText>;

  const isFlagged = mark.bucket !== 'safe';
  return (
    <NativeText
      role="link"
      aria-label={`${flowingText}: ${isFlagged ? labels.food : 'not flagged for you'}`}
      onPress={() => onSelect(mark)}
      style={isFlagged ? highlight : styles.underline}
    >
      {flowingText}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  label: { lineHeight: 28 },
  highlight: { fontFamily: fonts.bold, borderRadius: 6, paddingHorizontal: spacing.xs, paddingVertical: 2 },
  underline: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
