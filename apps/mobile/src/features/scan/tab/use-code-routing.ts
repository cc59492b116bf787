import { isDrugCode, parseGtin, type ScannedCode, type Symbology } from '@alpha-gal/domain';
import { useState } from 'react';

import { GTIN_ERROR_MESSAGES } from '../barcode/gtin-error-messages.ts';
import { openMedicationCode, openProductCheck } from '../navigation.ts';

/** Drug packages and pharmacy vials carry these; retail foods do not. */
const DRUG_SYMBOLOGIES: Symbology[] = ['datamatrix', 'code128', 'code39'];
/** An NDC without hyphens, or a UPC typed without the small digits at its ends. */
const AMBIGUOUS_CODE_PATTERN = /^\d{10,11}$/;

type CodeRouting = {
  routeCode(code: ScannedCode): void;
  /** Why the last code was refused. */
  error?: string;
  /** The refused code, when it may be an NDC. */
  possibleNdc?: ScannedCode;
};

/** Sends a code to the food result or to the medication look-up. */
export function useCodeRouting(): CodeRouting {
  const [refusal, setRefusal] = useState<Omit<CodeRouting, 'routeCode'>>({});

  function routeCode(code: ScannedCode): void {
    const { error } = parseGtin(code.value);
    const isAmbiguous = AMBIGUOUS_CODE_PATTERN.test(code.value);
    setRefusal({});
    if (DRUG_SYMBOLOGIES.includes(code.symbology) || (isDrugCode(code.value) && !isAmbiguous)) {
      openMedicationCode(code);
    } else if (error) {
      setRefusal({
        error: GTIN_ERROR_MESSAGES[error],
        possibleNdc: isAmbiguous ? code : undefined,
      });
    } else {
      openProductCheck(code);
    }
  }

  return { routeCode, ...refusal };
}
