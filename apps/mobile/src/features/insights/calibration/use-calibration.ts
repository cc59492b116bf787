import { type Calibration, type CalibrationInput, proposeCalibration } from '@alpha-gal/domain';
import { useState } from 'react';

import { useCurrentDate } from '../../../services/index.ts';
import { useAppSelector } from '../../../store/index.ts';
import { selectLogRecords } from '../../log/index.ts';
import { healthProfile, useSensitivityProfile } from '../../sensitivity/index.ts';

export type CalibrationAnswers = Pick<CalibrationInput, 'answers' | 'mayHaveTickBite'>;

/** Computed once, so that the proposals that the user accepts are the ones that they read. */
export function useCalibration(answers: CalibrationAnswers): Calibration {
  const profile = useSensitivityProfile();
  const records = useAppSelector(selectLogRecords);
  const currentDate = useCurrentDate();
  const mayHaveHadAnaphylaxis = useAppSelector(healthProfile.select)?.anaphylaxisHistory !== 'no';
  const [calibration] = useState(() =>
    proposeCalibration({ ...answers, profile, records, currentDate, mayHaveHadAnaphylaxis }),
  );
  return calibration;
}
