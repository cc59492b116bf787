import { MAX_DOSE_COUNT } from '@alpha-gal/api';
import { addEpinephrineDose, createReaction, findOngoingReaction } from '@alpha-gal/domain';

import type { AppThunk } from '../../../store/index.ts';
import { reactions } from '../records.ts';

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
