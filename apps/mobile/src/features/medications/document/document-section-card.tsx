import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Text } from '../../../ui/index.ts';
import type { DocumentSection } from './format-document.ts';

type DocumentSectionCardProps = { section: DocumentSection; children?: ReactNode };

export function DocumentSectionCard({
  section: { title, lines, isList },
  children,
}: DocumentSectionCardProps): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="button" color="brand">
        {title}
      </Text>
      {lines.map((line, index) => (
        <Row key={index} align="flex-start">
          {isList && (
            <Text aria-hidden color="secondaryText" style={[styles.large, styles.bullet]}>
              •
            </Text>
          )}
          <DocumentLine line={line} isListItem={isList} />
        </Row>
      ))}
      {children}
    </Card>
  );
}

/** A list item's text after its first line break is detail, and is set smaller. */
function DocumentLine({ line, isListItem }: { line: string; isListItem?: boolean }): ReactElement {
  const [firstLine = '', ...detailLines] = isListItem ? line.split('\n') : [line];
  return (
    <Column isFlexible>
      <LargeText>{firstLine}</LargeText>
      {detailLines.length > 0 && (
        <Text selectable color="secondaryText">
          {detailLines.join('\n')}
        </Text>
      )}
    </Column>
  );
}

/** Text that someone else reads from the user's phone, at arm's length. */
export function LargeText({ children }: { children: string }): ReactElement {
  return (
    <Text selectable style={styles.large}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ large: { fontSize: 19, lineHeight: 27 }, bullet: { flexShrink: 0 } });
