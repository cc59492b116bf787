import { getMealBucket, type Meal, type MealItem, type MealMethod } from '@alpha-gal/domain';
import { compact } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import {
  Button,
  Disclaimer,
  DiscardGuard,
  FieldError,
  ListCard,
  Screen,
  Section,
} from '../../../ui/index.ts';
import { CheckInRow } from '../check-ins/check-in-row.tsx';
import { EntryFormHeader, NoteField, TimeField } from '../entries/form-parts.tsx';
import { useEntryDraft } from '../entries/use-entry-draft.ts';
import { useEntrySubmit } from '../entries/use-entry-submit.ts';
import { meals } from '../records.ts';
import { createMeal } from './create-meal.ts';
import { MealInputTabs } from './meal-input-tabs.tsx';
import { MealItemRow } from './meal-item-row.tsx';
import { RecentMeals } from './recent-meals.tsx';
import { getItemsError, type MealInputState, useMealInput } from './use-meal-input.ts';

export function MealScreen(): ReactElement {
  const routeParams = useLocalSearchParams();
  const { draft, originalEntry, hasChanges, updateDraft } = useEntryDraft<Meal>(
    meals.selectById,
    (id, date) => createMeal(id, date, routeParams),
  );
  const { isFinished, saveEntry, deleteEntry } = useEntrySubmit<Meal>('Meal', meals);
  const inputState = useMealInput();
  const [isPrefilled] = useState(draft.items.length > 0);
  // A meal that is added from a reaction asks for its time first.
  const isEarlierMeal = routeParams.eatenBefore !== undefined;

  const pendingItems = compact([inputState.labelItem, ...inputState.textItems]);
  // A save stores the pending items, and the closing screen must not list them twice.
  const items = isFinished ? draft.items : [...draft.items, ...pendingItems];
  const itemsError = getItemsError(items);

  function addItem(item: MealItem): void {
    const isListed =
      item.barcode !== undefined && draft.items.some(({ barcode }) => barcode === item.barcode);
    if (!isListed) updateDraft({ items: [...draft.items, item] });
  }

  function submitMeal(): void {
    saveEntry({ ...draft, items, method: isPrefilled ? draft.method : getMethod(draft.items, inputState) });
  }

  const itemsSection = items.length > 0 && (
    <Section title="In this meal">
      <ListCard>
        {items.map((item, index) => (
          <MealItemRow
            key={index}
            item={item}
            onRemove={
              index < draft.items.length
                ? () => updateDraft({ items: draft.items.filter((other) => other !== item) })
                : undefined
            }
          />
        ))}
      </ListCard>
    </Section>
  );
  const inputTabs = <MealInputTabs state={inputState} onAddItem={addItem} />;
  const timeField = (
    <TimeField
      label="When did you eat?"
      value={draft.eatenAt}
      onChange={(eatenAt) => updateDraft({ eatenAt })}
    />
  );

  return (
    <Screen
      header={
        <EntryFormHeader
          title={originalEntry ? 'Edit meal' : 'Log a meal'}
          onDelete={originalEntry && (() => deleteEntry(originalEntry))}
        />
      }
      footer={
        <>
          {itemsError && <FieldError message={itemsError} />}
          <Button
            label="Save"
            isDisabled={items.length === 0 || itemsError !== undefined || inputState.isLabelTooLong}
            onPress={submitMeal}
          />
          <Disclaimer />
        </>
      }
    >
      {isEarlierMeal && timeField}
      {!isPrefilled && inputTabs}
      {itemsSection}
      {!isPrefilled && items.length === 0 && (
        <RecentMeals
          onRepeat={({ items, method }) => saveEntry({ ...draft, items, method }, { isUndoable: true })}
        />
      )}
      {!isEarlierMeal && timeField}
      {isPrefilled && <Section title="Add more">{inputTabs}</Section>}
      <NoteField
        label="Notes (optional)"
        placeholder="Where you ate, or how it was cooked"
        value={draft.notes}
        onChange={(notes) => updateDraft({ notes })}
      />
      <NoteField
        label="Symptom note (optional)"
        placeholder="How you felt afterwards"
        value={draft.symptomNote ?? ''}
        onChange={(symptomNote) => updateDraft({ symptomNote: symptomNote || null })}
      />
      {items.length > 0 && getMealBucket({ items }) !== 'safe' && (
        <ListCard>
          <CheckInRow />
        </ListCard>
      )}
      <DiscardGuard hasChanges={hasChanges || pendingItems.length > 0} isFinished={isFinished} />
    </Screen>
  );
}

/** The way that the meal's first item was entered. */
function getMethod([firstItem]: MealItem[], { input, labelItem }: MealInputState): MealMethod {
  if (firstItem?.barcode) return 'barcode';
  if (firstItem ?? labelItem) return 'photo';
  return input.isDictated ? 'voice' : 'text';
}
