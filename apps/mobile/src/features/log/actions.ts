import { isWatchMealId, MAX_DOSE_COUNT } from '@alpha-gal/api';
import {
  addEpinephrineDose,
  createReaction,
  findOngoingReaction,
  getCheckInDate,
  type Meal,
} from '@alpha-gal/domain';
import { noop } from 'es-toolkit';

import type { AppThunk } from '../../store/index.ts';
import { checkInsEnabled, meals, reactions } from './records.ts';

/** Stores the meal, then brings its check-in up to date. */
export function saveMeal(meal: Meal): AppThunk {
  return (dispatch) => {
    dispatch(meals.save(meal));
    dispatch(updateCheckIn(meal.id));
  };
}

export function removeMeal(id: string): AppThunk {
  return (dispatch) => {
    dispatch(meals.remove(id));
    dispatch(updateCheckIn(id));
  };
}

/** Also covers the meals whose check-in time is still ahead. */
export function setCheckInsEnabled(isEnabled: boolean): AppThunk {
  return (dispatch, getState, { clock }) => {
    dispatch(checkInsEnabled.save(isEnabled));
    const currentDate = clock.getCurrentDate();
    const pendingMeals = meals.selectAll(getState()).filter((meal) => getCheckInDate(meal, currentDate));
    for (const { id } of pendingMeals) dispatch(updateCheckIn(id));
  };
}

/** Adds a dose to the reaction in progress, or starts a reaction record. */
export function recordEpinephrineDose(doseDate: Date): AppThunk {
  return (dispatch, getState, { idGenerator }) => {
    const ongoing = findOngoingReaction(reactions.selectAll(getState()), doseDate);
    const reaction =
      ongoing && ongoing.doseTimes.length < MAX_DOSE_COUNT
        ? ongoing
        : createReaction(idGenerator.createId(), doseDate);
    dispatch(reactions.save(addEpinephrineDose(reaction, doseDate)));
  };
}

function updateCheckIn(mealId: string): AppThunk {
  return (_dispatch, getState, { clock, notifications }) => {
    // The watch schedules the check-in of a meal that was logged on it.
    if (isWatchMealId(mealId)) return;
    const id = `check-in/${mealId}`;
    const meal = meals.selectById(getState(), mealId);
    const date =
      meal && checkInsEnabled.select(getState()) ? getCheckInDate(meal, clock.getCurrentDate()) : null;
    // The text shows on the lock screen, so it names no food, verdict or symptom.
    const request = date
      ? notifications.schedule({
          id,
          kind: 'reminder',
          title: 'Time for your check-in',
          body: 'Tap if you have something to add.',
          date,
          path: '/log/reaction',
        })
      : notifications.cancel(id);
    // The meal is stored by now, and a failed reminder must not read as a failed save.
    request.catch(noop);
  };
}
