import { attempt } from 'es-toolkit';
import { useRef, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../../store/index.ts';
import { useSignedInUser } from '../../account/index.ts';
import type { DraftCollection } from './drafts.ts';

export type DraftStatus = {
  /** True when the form opened with a stored draft, until it is discarded. */
  isRestored: boolean;
  /** True when the last change could not be stored, so that leaving the form would lose it. */
  hasUnstoredChanges: boolean;
  discardDraft(): void;
};

type DraftState<Draft> = DraftStatus & {
  draft: Draft;
  updateDraft(changes: Partial<Draft>): void;
  /** Leaves the form as it is. */
  removeStoredDraft(): void;
};

type DraftOptions<Draft> = {
  collection: DraftCollection<Draft>;
  /** Each author has one draft for each `subjectId`. */
  subjectId: string;
  initialDraft: Draft;
  /** A draft without changes is not stored. */
  hasChanges(draft: Draft): boolean;
};

/** A form's values, stored on each change, so that they outlive the screen and the app's process. */
export function useDraft<Draft>({
  collection,
  subjectId,
  initialDraft,
  hasChanges,
}: DraftOptions<Draft>): DraftState<Draft> {
  const dispatch = useAppDispatch();
  // Fixed at mount, because the session can expire while the form is open.
  const [id] = useState(`${useSignedInUser()?.id ?? 'guest'}/${subjectId}`);
  const storedDraft = useAppSelector((state) => collection.selectById(state, id)?.draft);
  const [draft, setDraft] = useState(storedDraft ?? initialDraft);
  const [isRestored, setIsRestored] = useState(storedDraft !== undefined);
  const [hasUnstoredChanges, setHasUnstoredChanges] = useState(false);
  // A media picker resolves after later renders, and its change must not undo theirs.
  const latestDraftRef = useRef(draft);

  function replaceDraft(newDraft: Draft): void {
    latestDraftRef.current = newDraft;
    setDraft(newDraft);
    const write = hasChanges(newDraft) ? collection.save({ id, draft: newDraft }) : collection.remove(id);
    const [error] = attempt(() => dispatch(write));
    setHasUnstoredChanges(error !== null);
  }

  return {
    draft,
    isRestored,
    hasUnstoredChanges,
    updateDraft: (changes) => replaceDraft({ ...latestDraftRef.current, ...changes }),
    discardDraft() {
      replaceDraft(initialDraft);
      setIsRestored(false);
    },
    removeStoredDraft: () => void attempt(() => dispatch(collection.remove(id))),
  };
}
