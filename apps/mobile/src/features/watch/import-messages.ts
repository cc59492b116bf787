import { decodeWatchMessage, encodeMealStoredMessage, type WatchMeal } from '@alpha-gal/api';

import { type AppThunk, deletions } from '../../store/index.ts';
import { meals } from '../log/index.ts';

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

/** The watch sends a meal until it is acknowledged, and by then the user may have edited or deleted it. */
function importMeal({ id, eatenAt, itemNames }: WatchMeal): AppThunk {
  return (dispatch, getState) => {
    const isDeleted = deletions
      .selectAll(getState())
      .some(({ collectionName, recordId }) => collectionName === meals.name && recordId === id);
    if (isDeleted || meals.selectById(getState(), id)) return;

    dispatch(
      meals.save({
        id,
        eatenAt,
        method: 'voice',
        // The watch showed no verdict.
        items: itemNames.map((name) => ({ name, bucketShown: 'unknown', ingredientKeys: [] })),
        notes: '',
        symptomNote: null,
      }),
    );
  };
}
