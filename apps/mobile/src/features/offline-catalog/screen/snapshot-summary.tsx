import type { SnapshotManifest } from '@alpha-gal/api';
import airplaneEmoji from '@lobehub/fluent-emoji-3d/assets/2708-fe0f.webp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentDate } from '../../../services/index.ts';
import { Card, Column, createThemedStyles, Emoji, formatDay, Row, spacing, Text } from '../../../ui/index.ts';
import { estimateInstalledBytes } from '../download/download-snapshot.ts';
import { formatMegabytes } from './messages.ts';

type SnapshotSummaryProps = { title: string; message: string; manifest: SnapshotManifest };

export function SnapshotSummary({ title, message, manifest }: SnapshotSummaryProps): ReactElement {
  const styles = useStyles();
  const currentDate = useCurrentDate();
  const facts = [
    { label: 'Data from', value: formatDay(new Date(manifest.builtAt), currentDate) },
    { label: 'Download', value: formatMegabytes(manifest.downloadBytes) },
    { label: 'Storage', value: formatMegabytes(estimateInstalledBytes(manifest)) },
  ];
  return (
    <Card style={styles.card}>
      <Emoji source={airplaneEmoji} size={64} />
      <Column gap="xs">
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
        <Text color="secondaryText">{message}</Text>
      </Column>
      <Row isWrapping style={styles.facts}>
        {facts.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label} ${value}`} style={styles.fact}>
            <Text variant="detail" color="secondaryText">
              {label}
            </Text>
            <Text variant="button">{value}</Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  facts: { borderTopWidth: 1, borderColor: colors.border, paddingTop: spacing.md },
  fact: { flexGrow: 1 },
}));
