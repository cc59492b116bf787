import type { Post } from '@alpha-gal/api';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet, useShowToast } from '../../../ui/index.ts';
import { describeError } from '../describe-error.ts';
import { MemberSheet } from '../members/member-sheet.tsx';
import type { PostActions } from '../post/post-card.tsx';
import { useSetLikeMutation } from '../queries.ts';
import { type MenuChoice, PostMenuSheet } from './post-menu-sheet.tsx';
import { ReportSheet } from './report-sheet.tsx';
import { useChange } from './use-change.ts';
import { useRunSignedIn } from './use-run-signed-in.ts';

type OpenSheet = { name: 'menu' | 'member' | MenuChoice; post: Post };

/** What a list's cards can do, and the sheet that the list renders for them. */
export function usePostActions(): { actions: PostActions; sheet: ReactElement | null } {
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const [setLike] = useSetLikeMutation();
  const sendChange = useChange();
  const runSignedIn = useRunSignedIn();
  const showToast = useShowToast();
  const closeSheet = (): void => setOpenSheet(null);

  async function toggleLike({ id, isLiked }: Post): Promise<void> {
    const { error } = await setLike({ postId: id, isLiked: !isLiked });
    if (error) showToast({ message: describeError(error) });
  }

  /** A guest's sheet closes while they sign in. */
  function openSignedIn(sheet: OpenSheet, action?: () => void): void {
    closeSheet();
    runSignedIn(() => {
      action?.();
      setOpenSheet(sheet);
    });
  }

  function confirmChange(...parameters: Parameters<typeof sendChange>): void {
    closeSheet();
    sendChange(...parameters);
  }

  function renderSheet({ name, post }: OpenSheet): ReactElement {
    const { id, author } = post;
    switch (name) {
      case 'menu':
        return (
          <PostMenuSheet
            post={post}
            onChoose={(choice) => openSignedIn({ name: choice, post })}
            onClose={closeSheet}
          />
        );
      case 'member':
        return (
          <MemberSheet
            member={author}
            onSetFollowed={(isFollowed) =>
              openSignedIn({ name, post }, () =>
                sendChange({ method: isFollowed ? 'PUT' : 'DELETE', url: `/follows/${author.id}` }),
              )
            }
            onBlock={() => openSignedIn({ name: 'block', post })}
            onClose={closeSheet}
          />
        );
      case 'report':
        return (
          <ReportSheet
            onReport={(reason) =>
              confirmChange(
                { method: 'POST', url: `/posts/${id}/reports`, data: { reason } },
                'Thank you. A curator will look at it.',
              )
            }
            onClose={closeSheet}
          />
        );
      case 'block':
        return (
          <ConfirmSheet
            key={name}
            title={`Block ${author.displayName}?`}
            message="While signed in, you won’t see each other’s posts or reviews. You can undo this under Community rules."
            confirmLabel="Block"
            cancelLabel="Cancel"
            onConfirm={() => confirmChange({ method: 'PUT', url: `/blocks/${author.id}` }, 'Member blocked')}
            onCancel={closeSheet}
          />
        );
      case 'delete':
        return (
          <ConfirmSheet
            key={name}
            title="Delete this post?"
            message="It will be removed for everyone. This can’t be undone."
            confirmLabel="Delete"
            cancelLabel="Keep it"
            onConfirm={() => confirmChange({ method: 'DELETE', url: `/posts/${id}` }, 'Post deleted')}
            onCancel={closeSheet}
          />
        );
    }
  }

  return {
    actions: {
      toggleLike: (post) => runSignedIn(() => void toggleLike(post)),
      openMenu: (post) => setOpenSheet({ name: 'menu', post }),
      openAuthor: (post) => setOpenSheet({ name: 'member', post }),
    },
    sheet: openSheet && renderSheet(openSheet),
  };
}
