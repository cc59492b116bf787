import { formatCount, MAX_LABEL_LENGTH } from '@alpha-gal/domain';
import { type ReactElement, useState } from 'react';

import { Button, DiscardGuard, Screen, StackHeader } from '../../../ui/index.ts';
import type { FoodCheck } from '../records.ts';
import { LabelPhotoInput } from './label-photo-input.tsx';
import type { PhotoSource } from './use-label-photo.ts';

export type LabelFormValues = Pick<FoodCheck, 'text' | 'method'>;

const EMPTY_VALUES: LabelFormValues = { text: '', method: 'text' };

type LabelFormProps = {
  initialValues?: LabelFormValues;
  initialSource?: PhotoSource;
  onSubmit: (values: LabelFormValues) => void;
};

export function LabelForm({
  initialValues = EMPTY_VALUES,
  initialSource,
  onSubmit,
}: LabelFormProps): ReactElement {
  const [text, setText] = useState(initialValues.text);
  const [method, setMethod] = useState(initialValues.method);
  const trimmedText = text.trim();
  const isTooLong = trimmedText.length > MAX_LABEL_LENGTH;
  return (
    <Screen
      header={<StackHeader title="Check a label" />}
      footer={
        <Button
          label={method === 'photo' ? 'The text matches. Check it' : 'Check ingredients'}
          isDisabled={trimmedText === '' || isTooLong}
          onPress={() => onSubmit({ text: trimmedText, method })}
        />
      }
    >
      <LabelPhotoInput
        value={text}
        onChangeText={setText}
        onRecognize={() => setMethod('photo')}
        initialSource={initialSource}
        error={
          isTooLong
            ? `That’s more than ${formatCount(MAX_LABEL_LENGTH, 'character')}. Keep only the ingredient list.`
            : undefined
        }
      />
      <DiscardGuard hasChanges={trimmedText !== initialValues.text} isFinished={false} />
    </Screen>
  );
}
