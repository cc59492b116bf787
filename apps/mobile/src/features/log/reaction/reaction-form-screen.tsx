import {
  type BodySystem,
  COFACTORS,
  createReaction,
  isPossibleAnaphylaxis,
  type Reaction,
  SEVERITIES,
  SYMPTOM_CLASSES,
  SYMPTOMS,
  TREATMENTS,
} from '@alpha-gal/domain';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';

import { useWrite } from '../../../store/index.ts';
import {
  Button,
  Column,
  DiscardGuard,
  Disclaimer,
  Field,
  Screen,
  Section,
  SegmentedControl,
} from '../../../ui/index.ts';
import { ChipField, EntryFormHeader, NoteField, TimeField } from '../entries/form-parts.tsx';
import {
  BODY_SYSTEM_LABELS,
  COFACTOR_LABELS,
  SEVERITY_LABELS,
  SYMPTOM_LABELS,
  TREATMENT_LABELS,
} from '../entries/labels.ts';
import { useEntryDraft } from '../entries/use-entry-draft.ts';
import { useEntrySubmit } from '../entries/use-entry-submit.ts';
import { reactions } from '../records.ts';
import { EmergencyOffer } from './emergency-offer.tsx';
import { PrecedingEntriesSection } from './preceding-entries-section.tsx';

const BODY_SYSTEMS: BodySystem[] = ['skin', 'digestive', 'respiratory', 'circulatory'];
const SEVERITY_OPTIONS = SEVERITIES.map((value) => ({ value, label: SEVERITY_LABELS[value] }));

/** Saving a new reaction opens it, to show what came before. */
export function ReactionFormScreen(): ReactElement {
  const write = useWrite();
  const { draft, originalEntry, hasChanges, updateDraft, clearChanges } = useEntryDraft<Reaction>(
    reactions.selectById,
    createReaction,
  );
  const { isFinished, saveEntry } = useEntrySubmit<Reaction>('Reaction', reactions);
  const isEmpty = draft.symptoms.length + draft.treatments.length === 0 && draft.notes.trim() === '';

  // The user may never return to this form, and a dose that they mark next belongs to this reaction.
  function openEmergency(): void {
    if (write(reactions.save(draft))) clearChanges();
    router.push('/emergency');
  }

  return (
    <Screen
      header={<EntryFormHeader title={originalEntry ? 'Edit reaction' : 'Log a reaction'} />}
      footer={
        <>
          {isPossibleAnaphylaxis(draft) && <EmergencyOffer onPress={openEmergency} />}
          <Button
            label="Save"
            variant={isPossibleAnaphylaxis(draft) ? 'secondary' : 'primary'}
            isDisabled={isEmpty}
            onPress={() => saveEntry(draft)}
          />
        </>
      }
    >
      <Section title="What do you feel?">
        <Column gap="lg">
          {BODY_SYSTEMS.map((bodySystem) => (
            <ChipField
              key={bodySystem}
              label={BODY_SYSTEM_LABELS[bodySystem]}
              options={SYMPTOMS.filter((symptom) => SYMPTOM_CLASSES[symptom].bodySystem === bodySystem)}
              optionLabels={SYMPTOM_LABELS}
              values={draft.symptoms}
              onChange={(symptoms) => updateDraft({ symptoms })}
            />
          ))}
        </Column>
      </Section>
      <TimeField
        label="When did it start?"
        value={draft.onsetAt}
        onChange={(onsetAt) => updateDraft({ onsetAt })}
      />
      <Field label="How bad is it?">
        <SegmentedControl
          label="Severity"
          options={SEVERITY_OPTIONS}
          value={draft.severity}
          onChange={(severity) => updateDraft({ severity })}
        />
      </Field>
      <ChipField
        label="Treatment"
        options={TREATMENTS}
        optionLabels={TREATMENT_LABELS}
        values={draft.treatments}
        onChange={(treatments) => updateDraft({ treatments })}
      />
      <ChipField
        label="Any of these around that time?"
        options={COFACTORS}
        optionLabels={COFACTOR_LABELS}
        values={draft.cofactors}
        onChange={(cofactors) => updateDraft({ cofactors })}
      />
      <NoteField
        label="Notes (optional)"
        placeholder="Other symptoms, and how long it lasted"
        value={draft.notes}
        onChange={(notes) => updateDraft({ notes })}
      />
      <PrecedingEntriesSection onsetAt={draft.onsetAt} />
      <Disclaimer />
      {isFinished && !originalEntry ? (
        <Redirect href={{ pathname: '/log/reactions/[id]', params: { id: draft.id } }} />
      ) : (
        <DiscardGuard hasChanges={hasChanges} isFinished={isFinished} />
      )}
    </Screen>
  );
}
