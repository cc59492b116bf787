import phoneEmoji from '@lobehub/fluent-emoji-3d/assets/1f4de.webp';
import lockEmoji from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import labelEmoji from '@lobehub/fluent-emoji-3d/assets/1f3f7-fe0f.webp';
import stethoscopeEmoji from '@lobehub/fluent-emoji-3d/assets/1fa7a.webp';
import type { ReactElement } from 'react';

import { Column, EmojiTile, ListCard, ListRow, PageTitle } from '../../ui/index.ts';

const STATEMENTS = [
  {
    emoji: stethoscopeEmoji,
    title: 'A reference, not medical advice',
    subtitle:
      'It is not a medical device, and no clinician has reviewed its ratings. Ask yours before you change a treatment.',
  },
  {
    emoji: labelEmoji,
    title: 'Labels change',
    subtitle: 'Our data can be old or incomplete. Check the package too.',
  },
  {
    emoji: phoneEmoji,
    title: 'In a severe reaction',
    subtitle: 'Use epinephrine and call emergency services.',
  },
  { emoji: lockEmoji, title: 'No tracking', subtitle: 'No ads, and no account needed.' },
];

export function DisclaimerStep(): ReactElement {
  return (
    <Column gap="lg">
      <PageTitle
        title="Know before you swallow&nbsp;it"
        description="Alpha-Gal Safety finds ingredients that can come from mammals. Please read this first."
      />
      <ListCard>
        {STATEMENTS.map(({ emoji, title, subtitle }) => (
          <ListRow key={title} leading={<EmojiTile source={emoji} />} title={title} subtitle={subtitle} />
        ))}
      </ListCard>
    </Column>
  );
}
