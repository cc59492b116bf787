import { MAX_ITEM_NAME_LENGTH } from '@alpha-gal/api';
import { EXPOSURE_KINDS, type ExposureKind, type LoggedExposure } from '@alpha-gal/domain';
import type { ReactElement } from 'react';

import { Button, ChoiceCard, Column, DiscardGuard, Screen, TextField } from '../../../ui/index.ts';
import { EXPOSURE_EMOJI } from '../entries/entry-emoji.ts';
import { EntryFormHeader, NoteField, TimeField } from '../entries/form-parts.tsx';
import { EXPOSURE_LABELS } from '../entries/labels.ts';
import { useEntryDraft } from '../entries/use-entry-draft.ts';
import { useEntrySubmit } from '../entries/use-entry-submit.ts';
import { exposures } from '../records.ts';

const NAME_PLACEHOLDERS: Record<ExposureKind, string> = {
  medication: 'Name and dose',
  procedure: 'Dental work, an infusion, surgery',
  fumes: 'A barbecue, bacon frying',
  'tick-bite': 'Where it bit you',
};

export function ExposureScreen(): ReactElement {
  const { draft, originalEntry, hasChanges, updateDraft } = useEntryDraft(
    exposures.selectById,
    createExposure,
  );
  const { isFinished, saveEntry, deleteEntry } = useEntrySubmit<LoggedExposure>('Exposure', exposures);
  return (
    <Screen
      header={
        <EntryFormHeader
          title={originalEntry ? 'Edit exposure' : 'Log an exposure'}
          onDelete={originalEntry && (() => deleteEntry(originalEntry))}
        />
      }
      footer={<Button label="Save" onPress={() => saveEntry(draft)} />}
    >
      <Column role="radiogroup" aria-label="Kind of exposure" gap="sm">
        {EXPOSURE_KINDS.map((kind) => (
          <ChoiceCard
            key={kind}
            title={EXPOSURE_LABELS[kind]}
            emoji={EXPOSURE_EMOJI[kind]}
            isSelected={draft.kind === kind}
            onPress={() => updateDraft({ kind })}
          />
        ))}
      </Column>
      <TextField
        label="Details (optional)"
        placeholder={NAME_PLACEHOLDERS[draft.kind]}
        maxLength={MAX_ITEM_NAME_LENGTH}
        value={draft.name}
        onChangeText={(name) => updateDraft({ name })}
      />
      <TimeField
        label="When?"
        value={draft.occurredAt}
        onChange={(occurredAt) => updateDraft({ occurredAt })}
      />
      <NoteField
        label="Notes (optional)"
        placeholder="Anything to remember"
        value={draft.notes}
        onChange={(notes) => updateDraft({ notes })}
      />
      <DiscardGuard hasChanges={hasChanges} isFinished={isFinished} />
    </Screen>
  );
}

function createExposure(id: string, currentDate: Date): LoggedExposure {
  return { id, occurredAt: currentDate.toISOString(), kind: 'medication', name: '', notes: '' };
}
