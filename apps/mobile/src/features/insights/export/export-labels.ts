import type { ExportLabels } from '@alpha-gal/domain';
import { mapValues } from 'es-toolkit';

import { DISCLAIMER, VERDICTS } from '../../../ui/index.ts';
import {
  COFACTOR_LABELS,
  EXPOSURE_LABELS,
  METHOD_LABELS,
  SEVERITY_LABELS,
  SYMPTOM_LABELS,
  TREATMENT_LABELS,
} from '../../log/index.ts';

export const EXPORT_LABELS: ExportLabels = {
  symptoms: SYMPTOM_LABELS,
  severities: SEVERITY_LABELS,
  treatments: TREATMENT_LABELS,
  cofactors: COFACTOR_LABELS,
  exposures: EXPOSURE_LABELS,
  methods: METHOD_LABELS,
  buckets: mapValues(VERDICTS, ({ labels }) => labels.food),
  disclaimer: DISCLAIMER,
};
