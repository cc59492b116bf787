import lockEmoji from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import chartEmoji from '@lobehub/fluent-emoji-3d/assets/1f4c8.webp';
import watchEmoji from '@lobehub/fluent-emoji-3d/assets/231a.webp';
import type { ReactElement } from 'react';

import { useServices } from '../../services/index.ts';
import { Column, EmojiTile, ListCard, ListRow, PageTitle } from '../../ui/index.ts';

/** What the app reads and why; shown wherever the app asks for access. */
export function VitalsRationale(): ReactElement {
  const { storeName, hrvMethod } = useServices().health;
  return (
    <Column gap="lg">
      <PageTitle
        title="Vitals beside your meals"
        description={`If you wear a watch, the app can show its readings from ${storeName} in your log. This is optional.`}
      />
      <ListCard>
        <ListRow
          leading={<EmojiTile source={watchEmoji} />}
          title="Two readings, read only"
          subtitle={`Heart rate, and heart rate variability (HRV, measured as ${hrvMethod}).`}
        />
        <ListRow
          leading={<EmojiTile source={lockEmoji} />}
          title="They stay on this phone"
          subtitle="The app never stores them, sends them to our servers or sells them."
        />
        <ListRow
          leading={<EmojiTile source={chartEmoji} />}
          title="Trends, not alerts"
          subtitle="They can’t detect or rule out a reaction. Go by your symptoms."
        />
      </ListCard>
    </Column>
  );
}
