import { type BundledMedications, bundledMedicationsSchema } from '@alpha-gal/api';
import { EMERGENCY_MEDICATIONS, HIGH_RISK_MEDICATIONS } from '@alpha-gal/catalog/bundled-medications';
import { createSelector } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';

import { type AppThunk, defineSetting } from '../../store/index.ts';

const SHIPPED_RECORDS: BundledMedications = {
  emergency: EMERGENCY_MEDICATIONS,
  highRisk: HIGH_RISK_MEDICATIONS,
};

export const refreshedRecords = defineSetting({
  name: 'bundled-medications',
  label: 'the updated emergency product list',
  schema: bundledMedicationsSchema,
});

/** The last good copy from the server, unless this version of the app ships newer records. */
export const selectBundledRecords = createSelector(refreshedRecords.select, (records) =>
  records && getNewestTime(records) >= getNewestTime(SHIPPED_RECORDS) ? records : SHIPPED_RECORDS,
);

/** Rejects, and changes nothing, when the request fails or the response is invalid. */
export function refreshBundledRecords(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const response = await http.get('/medications/bundled');
    const records = bundledMedicationsSchema.parse(response.data);
    if (!isEqual(records, selectBundledRecords(getState()))) dispatch(refreshedRecords.save(records));
  };
}

function getNewestTime({ emergency, highRisk }: BundledMedications): number {
  return Math.max(...[...emergency, ...highRisk].map(({ sourceDate }) => Date.parse(sourceDate)));
}
