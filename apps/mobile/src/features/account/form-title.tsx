import type { ReactElement } from 'react';

import { Column, Emoji, type EmojiSource, PageTitle } from '../../ui/index.ts';

type FormTitleProps = { emoji: EmojiSource; title: string; description: string };

export function FormTitle({ emoji, title, description }: FormTitleProps): ReactElement {
  return (
    <Column gap="sm">
      <Emoji source={emoji} size={64} />
      <PageTitle title={title} description={description} />
    </Column>
  );
}
