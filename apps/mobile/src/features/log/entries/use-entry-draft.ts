import { isEqual } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useServices } from '../../../services/index.ts';
import { type RootState, useAppSelector } from '../../../store/index.ts';

export type EntryDraft<Entry> = {
  draft: Entry;
  /** The stored entry that the form opened with; undefined for a new one. */
  originalEntry: Entry | undefined;
  hasChanges: boolean;
  updateDraft(changes: Partial<Entry>): void;
  clearChanges(): void;
};

/**
 * The entry that the route's `id` names, or a new one. Unsaved changes lie over the stored record,
 * so that saving keeps what the dose timer or sync wrote to its other fields in the meantime.
 */
export function useEntryDraft<Entry extends { id: string }>(
  selectById: (state: RootState, id: string) => Entry | undefined,
  createEntry: (id: string, currentDate: Date) => Entry,
): EntryDraft<Entry> {
  const { clock, idGenerator } = useServices();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const [originalEntry] = useState(useAppSelector((state) => selectById(state, id)));
  const [initialEntry] = useState(
    () => originalEntry ?? createEntry(idGenerator.createId(), clock.getCurrentDate()),
  );
  const [changes, setChanges] = useState<Partial<Entry>>({});
  const baseEntry = useAppSelector((state) => selectById(state, initialEntry.id)) ?? initialEntry;
  const draft = { ...baseEntry, ...changes };
  return {
    draft,
    originalEntry,
    hasChanges: !isEqual(draft, baseEntry),
    updateDraft: (newChanges) => setChanges((current) => ({ ...current, ...newChanges })),
    clearChanges: () => setChanges({}),
  };
}
