import { MAX_ITEM_NAME_LENGTH, MAX_MEAL_ITEM_COUNT } from '@alpha-gal/api';
import {
  createMealItem,
  limitCompleteness,
  MAX_LABEL_LENGTH,
  type MealItem,
  parseLabel,
  resolveProduct,
  splitTranscript,
} from '@alpha-gal/domain';
import { useMemo, useState } from 'react';

import { useSensitivityProfile } from '../../sensitivity/index.ts';

const DEFAULT_PRODUCT_NAME = 'Packaged food';

/** What the Text, Voice and Photo tabs hold. It counts as part of the meal without a further tap. */
export type MealInput = {
  text: string;
  isTextComplete: boolean;
  isDictated: boolean;
  labelText: string;
  isLabelComplete: boolean;
  productName: string;
};

export const EMPTY_LABEL_INPUT = { labelText: '', isLabelComplete: false, productName: '' };

export type MealInputState = {
  input: MealInput;
  textItems: MealItem[];
  labelItem: MealItem | null;
  isLabelTooLong: boolean;
  updateInput(changes: Partial<MealInput>): void;
};

export function useMealInput(): MealInputState {
  const profile = useSensitivityProfile();
  const [input, setInput] = useState<MealInput>({
    text: '',
    isTextComplete: false,
    isDictated: false,
    ...EMPTY_LABEL_INPUT,
  });
  const { text, isTextComplete, labelText, isLabelComplete, productName } = input;
  const isLabelTooLong = labelText.length > MAX_LABEL_LENGTH;

  const textItems = useMemo(
    () =>
      splitTranscript(text).map((name) =>
        createMealItem(name, limitCompleteness(parseLabel(name), isTextComplete), profile),
      ),
    [text, isTextComplete, profile],
  );
  const labelItem = useMemo(() => {
    if (isLabelTooLong || (labelText + productName).trim() === '') return null;
    const name = productName.trim() || DEFAULT_PRODUCT_NAME;
    const list = resolveProduct({ name: productName, category: null, ingredientText: labelText });
    return createMealItem(name, limitCompleteness(list, isLabelComplete), profile);
  }, [labelText, isLabelTooLong, isLabelComplete, productName, profile]);

  return {
    input,
    textItems,
    labelItem,
    isLabelTooLong,
    updateInput: (changes) => setInput((current) => ({ ...current, ...changes })),
  };
}

/** Why `items` cannot be stored, in the user's words. */
export function getItemsError(items: MealItem[]): string | undefined {
  if (items.length > MAX_MEAL_ITEM_COUNT)
    return `A meal holds up to ${MAX_MEAL_ITEM_COUNT} items. Log the rest as another meal.`;
  if (items.some(({ name }) => name.length > MAX_ITEM_NAME_LENGTH))
    return `An item can have up to ${MAX_ITEM_NAME_LENGTH} characters. Put commas between items.`;
  return undefined;
}
