import { decodeWatchMessage, encodeMealStoredMessage, type WatchMeal } from '@alpha-gal/api';

import { type AppThunk } from '../../store/index.ts';
import { meals } from '../log/index.ts';
import { importedMealIds } from './records.ts';

const MAX_IMPORTED_ID_COUNT = 500;

/**
 * Stores and acknowledges each meal in the inbox. A failed write throws and leaves its message there.
 * A malformed message is dropped without an acknowledgement, so the watch keeps its meal.
 */
export function importMessages(): AppThunk {
  return (dispatch, _getState, { watchLink }) => {
    for (const { id, json } of watchLink.listMessages()) {
      const message = decodeWatchMessage(json);
      // It waits for a release of this app that can read it.
      if (message.kind === 'unsupported') continue;
      if (message.kind === 'meal-logged') {
        dispatch(importMeal(message.meal));
        watchLink.sendMessage(encodeMealStoredMessage(message.meal.id));
      }
      watchLink.removeMessage(id);
    }
  };
}

/** The watch sends a meal until it is acknowledged, and by then the user may have edited or removed it. */
function importMeal(meal: WatchMeal): AppThunk {
  return (dispatch, getState) => {
    const previousIds = importedMealIds.select(getState()) ?? [];
    if (previousIds.includes(meal.id)) return;
    // A kill between the two writes leaves the meal without its id in `importedMealIds`.
    if (!meals.selectById(getState(), meal.id)) dispatch(saveMeal(meal));
    dispatch(importedMealIds.save([meal.id, ...previousIds].slice(0, MAX_IMPORTED_ID_COUNT)));
  };
}

function saveMeal({ id, eatenAt, itemNames }: WatchMeal): AppThunk {
  return meals.save({
    id,
    eatenAt,
    method: 'voice',
    // The watch showed no verdict.
    items: itemNames.map((name) => ({ name, bucketShown: 'unknown', ingredientKeys: [] })),
    notes: '',
    symptomNote: null,
  });
}
