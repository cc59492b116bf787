import { parseDrugCode, SYMBOLOGIES } from '@alpha-gal/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Disclaimer, Screen, StackHeader } from '../../../ui/index.ts';
import { CODE_ERROR_TEXTS } from './code-errors.ts';
import { CodeMatches } from './code-matches.tsx';
import { NdcPrompt } from './ndc-prompt.tsx';

type CodeParams = { value?: string; symbology?: string; savedId?: string };

/** Resolves a scanned or typed code. With `savedId`, it leads to the refill comparison instead of the detail. */
export function CodeScreen(): ReactElement {
  const { value = '', symbology, savedId } = useLocalSearchParams<CodeParams>();
  const { code, error } = parseDrugCode({
    value,
    symbology: SYMBOLOGIES.find((name) => name === symbology) ?? 'typed',
  });
  const lookUpNdc = (ndc: string): void => router.setParams({ value: ndc, symbology: 'typed' });
  return (
    <Screen isFixed header={<StackHeader />} footer={<Disclaimer />}>
      {code ? (
        <CodeMatches identifier={code.identifier} savedId={savedId} onTypeNdc={lookUpNdc} />
      ) : (
        <NdcPrompt {...CODE_ERROR_TEXTS[error]} onSubmit={lookUpNdc} />
      )}
    </Screen>
  );
}
