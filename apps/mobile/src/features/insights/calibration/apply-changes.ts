import type { ProfileChange } from '@alpha-gal/domain';
import { formatISO } from 'date-fns/formatISO';

import type { AppThunk } from '../../../store/index.ts';
import { healthProfile, tolerances } from '../../sensitivity/index.ts';

export function applyChanges(changes: ProfileChange[]): AppThunk {
  return (dispatch) => {
    for (const change of changes) dispatch(applyChange(change));
  };
}

function applyChange(change: ProfileChange): AppThunk {
  return (dispatch, getState, { clock }) => {
    if (change.kind === 'level') {
      const profile = healthProfile.select(getState());
      if (profile) dispatch(healthProfile.save({ ...profile, sensitivityLevel: change.level }));
      return;
    }
    const id = change.ingredient.key;
    if (change.status === null) {
      dispatch(tolerances.remove(id));
      return;
    }
    const note = tolerances.selectById(getState(), id)?.note ?? '';
    const observedOn = formatISO(clock.getCurrentDate(), { representation: 'date' });
    dispatch(tolerances.save({ id, status: change.status, note, observedOn }));
  };
}
