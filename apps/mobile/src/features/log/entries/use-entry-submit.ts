import { useState } from 'react';

import { useServices } from '../../../services/index.ts';
import { type AppThunk, useWrite } from '../../../store/index.ts';
import { useShowToast } from '../../../ui/index.ts';

type EntryActions<Entry> = { save(entry: Entry): AppThunk; remove(id: string): AppThunk };

type EntrySubmit<Entry> = {
  /** True once the entry is saved or deleted, and the form should close. */
  isFinished: boolean;
  saveEntry(entry: Entry, options?: { isUndoable: boolean }): void;
  deleteEntry(entry: Entry): void;
};

/** After a failed write the form stays open, with everything that was entered. */
export function useEntrySubmit<Entry extends { id: string }>(
  entryName: 'Meal' | 'Reaction' | 'Exposure',
  actions: EntryActions<Entry>,
): EntrySubmit<Entry> {
  const { haptics } = useServices();
  const write = useWrite();
  const showToast = useShowToast();
  const [isFinished, setIsFinished] = useState(false);

  function finishForm(message: string, undo?: AppThunk): void {
    showToast({ message, action: undo && { label: 'Undo', onPress: () => write(undo) } });
    setIsFinished(true);
  }

  return {
    isFinished,
    saveEntry(entry, options) {
      if (!write(actions.save(entry))) return;
      haptics.playSuccess();
      finishForm(`${entryName} saved`, options?.isUndoable ? actions.remove(entry.id) : undefined);
    },
    deleteEntry(entry) {
      if (write(actions.remove(entry.id))) finishForm(`${entryName} deleted`, actions.save(entry));
    },
  };
}
