import { parseDrugCode, type ScannedCode } from '@alpha-gal/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Footnote, Screen, StackHeader } from '../../../ui/index.ts';
import { BarcodeScanner } from '../../scan/index.ts';
import { CODE_ERROR_TEXTS, NDC_HINT } from './code-errors.ts';

/** With the route's `savedId`, the scanned bottle is compared with that saved product. */
export function ScanBottleScreen(): ReactElement {
  const { savedId } = useLocalSearchParams<{ savedId?: string }>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleScan(scannedCode: ScannedCode): void {
    const { error } = parseDrugCode(scannedCode);
    setErrorMessage(error && `${CODE_ERROR_TEXTS[error].title}. ${CODE_ERROR_TEXTS[error].message}`);
    if (!error) router.push({ pathname: '/medications/code', params: { ...scannedCode, savedId } });
  }

  return (
    <Screen header={<StackHeader title={savedId ? 'Check my refill' : 'Scan the bottle'} />}>
      <BarcodeScanner
        hint="Point at the maker’s barcode"
        typedEntryLabel="Type the NDC"
        error={errorMessage}
        onScan={handleScan}
      />
      <Footnote message={`A pharmacy vial’s barcode belongs to the pharmacy, so type its NDC. ${NDC_HINT}`} />
    </Screen>
  );
}
