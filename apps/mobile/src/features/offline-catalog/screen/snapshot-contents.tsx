import type { SnapshotManifest } from '@alpha-gal/api';
import { formatCount } from '@alpha-gal/domain';
import plateEmoji from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import pillEmoji from '@lobehub/fluent-emoji-3d/assets/1f48a.webp';
import pinEmoji from '@lobehub/fluent-emoji-3d/assets/1f4cd.webp';
import type { ReactElement } from 'react';

import { EmojiTile, Footnote, ListCard, ListRow, Section } from '../../../ui/index.ts';

export function SnapshotContents({ manifest }: { manifest: SnapshotManifest }): ReactElement {
  return (
    <Section title="What’s inside">
      <ListCard>
        <ListRow
          leading={<EmojiTile source={pillEmoji} />}
          title={formatCount(manifest.medicationCount, 'medical product')}
          subtitle="Search, alternatives and bottle codes"
        />
        <ListRow
          leading={<EmojiTile source={pinEmoji} />}
          title={formatCount(manifest.restaurantCount, 'restaurant')}
          subtitle="Near you, or in any US city"
        />
        <ListRow
          leading={<EmojiTile source={plateEmoji} />}
          title={formatCount(manifest.dishCount, 'menu item')}
          subtitle="Checked against your level"
        />
      </ListCard>
      <Footnote message="With a good signal, the app still uses the latest data. Map pictures, most food barcodes and the community need a connection." />
    </Section>
  );
}
