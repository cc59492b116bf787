import type { Post } from '@alpha-gal/api';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { ScrollIcon } from 'phosphor-react-native/src/icons/Scroll';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import { Column, IconTile, ListRow, Sheet } from '../../../ui/index.ts';
import { useSignedInUser } from '../../account/index.ts';
import { openCommunityRules, openReviewForm } from '../navigation.ts';

export type MenuChoice = 'report' | 'block' | 'delete';

type PostMenuSheetProps = { post: Post; onChoose: (choice: MenuChoice) => void; onClose: () => void };

export function PostMenuSheet({
  post: { author, review },
  onChoose,
  onClose,
}: PostMenuSheetProps): ReactElement {
  const isOwn = useSignedInUser()?.id === author.id;

  function leaveSheet(navigate: () => void): void {
    onClose();
    navigate();
  }

  return (
    <Sheet onClose={onClose}>
      <Column>
        {isOwn && review && (
          <ListRow
            title="Edit review"
            leading={<IconTile icon={PencilSimpleIcon} />}
            onPress={() => leaveSheet(() => openReviewForm(review.restaurantId, review.restaurantName))}
          />
        )}
        {isOwn ? (
          <ListRow
            title="Delete post"
            leading={<IconTile icon={TrashIcon} />}
            onPress={() => onChoose('delete')}
          />
        ) : (
          <>
            <ListRow
              title="Report post"
              leading={<IconTile icon={FlagIcon} />}
              onPress={() => onChoose('report')}
            />
            <ListRow
              title={`Block ${author.displayName}`}
              leading={<IconTile icon={ProhibitIcon} />}
              onPress={() => onChoose('block')}
            />
          </>
        )}
        <ListRow
          title="Community rules"
          leading={<IconTile icon={ScrollIcon} />}
          onPress={() => leaveSheet(openCommunityRules)}
        />
      </Column>
    </Sheet>
  );
}
