import { MAX_DRUG_CODE_LENGTH, parseDrugCode } from '@alpha-gal/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button, Column, Footnote, PageTitle, ScreenContent, TextField } from '../../../ui/index.ts';
import { NDC_HINT } from './code-errors.ts';

type NdcPromptProps = { title: string; message: string; onSubmit: (ndc: string) => void };

/** Says why a code led nowhere, and offers typing the NDC. */
export function NdcPrompt({ title, message, onSubmit }: NdcPromptProps): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submitNdc(): void {
    const { code } = parseDrugCode({ value: text, symbology: 'typed' });
    setError(code ? undefined : 'Enter all 10 or 11 digits.');
    if (code) onSubmit(text);
  }

  return (
    <ScreenContent>
      <PageTitle title={title} description={message} />
      <Column gap="md">
        <TextField
          label="NDC"
          inputMode="numeric"
          maxLength={MAX_DRUG_CODE_LENGTH}
          value={text}
          error={error}
          onChangeText={setText}
          onSubmitEditing={submitNdc}
        />
        <Footnote message={NDC_HINT} />
      </Column>
      <Column gap="sm">
        <Button label="Look up" onPress={submitNdc} />
        <Button variant="plain" label="Search by name" onPress={() => router.dismissTo('/medications')} />
      </Column>
    </ScreenContent>
  );
}
