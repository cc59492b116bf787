import type { Ingredient, ToleranceStatus } from '@alpha-gal/domain';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { isEqual } from 'es-toolkit';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactElement, useState } from 'react';

import { useCurrentDate, useServices } from '../../services/index.ts';
import { useAppSelector, useWrite } from '../../store/index.ts';
import {
  Button,
  ChoiceCard,
  Column,
  DiscardGuard,
  Field,
  Footnote,
  IconButton,
  PageTitle,
  Screen,
  StackHeader,
  TextField,
  useShowToast,
} from '../../ui/index.ts';
import { MAX_NOTE_LENGTH, type Tolerance, tolerances } from './records.ts';

type ToleranceDraft = { status: ToleranceStatus | null; note: string; observedOn: string };

export function ToleranceForm({ ingredient }: { ingredient: Ingredient }): ReactElement {
  const { DatePicker, haptics } = useServices();
  const currentDate = useCurrentDate();
  const write = useWrite();
  const showToast = useShowToast();
  const savedTolerance = useAppSelector((state) => tolerances.selectById(state, ingredient.key));
  const [initialDraft] = useState<ToleranceDraft>(
    savedTolerance ?? { status: null, note: '', observedOn: formatIsoDate(currentDate) },
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isFinished, setIsFinished] = useState(false);

  function saveTolerance(): void {
    if (!draft.status || !write(tolerances.save({ ...draft, id: ingredient.key, status: draft.status })))
      return;
    haptics.playSuccess();
    setIsFinished(true);
  }

  function removeTolerance(tolerance: Tolerance): void {
    if (!write(tolerances.remove(tolerance.id))) return;
    showToast({
      message: `${ingredient.name} removed`,
      action: { label: 'Undo', onPress: () => write(tolerances.save(tolerance)) },
    });
    setIsFinished(true);
  }

  return (
    <Screen
      header={
        <StackHeader>
          {savedTolerance && (
            <IconButton icon={TrashIcon} label="Remove" onPress={() => removeTolerance(savedTolerance)} />
          )}
        </StackHeader>
      }
      footer={<Button label="Save" isDisabled={!draft.status} onPress={saveTolerance} />}
    >
      <PageTitle title={ingredient.name} description={ingredient.reason} />
      <Column role="radiogroup" aria-label="Your experience" gap="md">
        <ChoiceCard
          title="I react to it"
          description="Flags it and its related ingredients at every level"
          isSelected={draft.status === 'reacts'}
          onPress={() => setDraft({ ...draft, status: 'reacts' })}
        />
        {ingredient.isTolerable ? (
          <ChoiceCard
            title="I tolerate it"
            description="Stops flagging it by mouth, when every ingredient is listed"
            isSelected={draft.status === 'tolerated'}
            onPress={() => setDraft({ ...draft, status: 'tolerated' })}
          />
        ) : (
          <Footnote message="This can’t be marked as tolerated, because going without a reaction once doesn’t make it safe the next time." />
        )}
      </Column>
      <Field label="When did you notice?">
        <DatePicker
          label="Date"
          mode="date"
          value={parseISO(draft.observedOn)}
          maximumDate={currentDate}
          onChange={(date) => setDraft({ ...draft, observedOn: formatIsoDate(date) })}
        />
      </Field>
      <TextField
        label="Note (optional)"
        placeholder="What happened, or what your clinician said"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={draft.note}
        onChangeText={(note) => setDraft({ ...draft, note })}
      />
      <DiscardGuard hasChanges={!isEqual(draft, initialDraft)} isFinished={isFinished} />
    </Screen>
  );
}

function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}
