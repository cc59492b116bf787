import { isWatchMealId } from '@alpha-gal/api';
import { getCheckInDate, type Meal } from '@alpha-gal/domain';
import { noop } from 'es-toolkit';

import type { AppThunk, Collection, StoredRecord } from '../../../store/index.ts';
import { checkInsEnabled } from './check-in-setting.ts';

type MealCollection = Collection<StoredRecord & Meal>;

/** Makes every write to `meals` update the check-ins, whether it comes from a form, sync or a sign-out. */
export function addCheckInScheduling(meals: MealCollection): MealCollection {
  return {
    ...meals,
    save: (meal) => writeAndReschedule(meals, [meal.id], meals.save(meal)),
    remove: (id) => writeAndReschedule(meals, [id], meals.remove(id)),
    replace: (records) => writeAndReschedule(meals, getIds(records), meals.replace(records)),
    purge: (ids) => writeAndReschedule(meals, ids, meals.purge(ids)),
  };
}

/** Also covers the meals whose check-in time is still ahead. */
export function setCheckInsEnabled(meals: MealCollection, isEnabled: boolean): AppThunk {
  return (dispatch, getState) => {
    const mealIds = getIds(meals.selectAll(getState()));
    dispatch(writeAndReschedule(meals, mealIds, checkInsEnabled.save(isEnabled)));
  };
}

/** Runs `write`, then schedules the check-ins that `mealIds` need and cancels those that they no longer need. */
function writeAndReschedule(meals: MealCollection, mealIds: string[], write: AppThunk): AppThunk {
  return (dispatch, _getState, { notifications }) => {
    const previousDates = dispatch(getCheckInDates(meals, mealIds));
    dispatch(write);
    const dates = dispatch(getCheckInDates(meals, mealIds));

    // The write has succeeded by now, and a failed notification request must not read as a failed save.
    for (const id of previousDates.keys()) if (!dates.has(id)) notifications.cancel(id).catch(noop);
    for (const [id, date] of dates) {
      // The text shows on the lock screen, so it names no food, verdict or symptom.
      const text = { title: 'Time for your check-in', body: 'Tap if you have something to add.' };
      notifications.schedule({ id, date, kind: 'reminder', path: '/log/reaction', ...text }).catch(noop);
    }
  };
}

/** The pending check-ins of `mealIds`, by notification id. */
function getCheckInDates(meals: MealCollection, mealIds: string[]): AppThunk<Map<string, Date>> {
  return (_dispatch, getState, { clock }) => {
    const state = getState();
    const dates = new Map<string, Date>();
    if (!checkInsEnabled.select(state)) return dates;
    const currentDate = clock.getCurrentDate();
    // The watch schedules the check-in of a meal that was logged on it.
    for (const mealId of mealIds.filter((id) => !isWatchMealId(id))) {
      const meal = meals.selectById(state, mealId);
      const date = meal && getCheckInDate(meal, currentDate);
      if (date) dates.set(`check-in/${mealId}`, date);
    }
    return dates;
  };
}

function getIds(records: StoredRecord[]): string[] {
  return records.map(({ id }) => id);
}
