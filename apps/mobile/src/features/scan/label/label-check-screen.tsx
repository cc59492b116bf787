import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useCurrentDate, useServices } from '../../../services/index.ts';
import { useAppSelector, useWrite } from '../../../store/index.ts';
import { formatDay, TextLink } from '../../../ui/index.ts';
import type { LabelCheckParams } from '../navigation.ts';
import { type FoodCheck, foodChecks, saveCheck } from '../records.ts';
import { CheckResult } from '../result/check-result.tsx';
import { LabelForm, type LabelFormValues } from './label-form.tsx';

/** The form and its result share a screen, so that a full disk cannot keep a verdict from the user. */
export function LabelCheckScreen(): ReactElement {
  const { id = '', gtin, source } = useLocalSearchParams<LabelCheckParams>();
  const { clock, idGenerator } = useServices();
  const currentDate = useCurrentDate();
  const write = useWrite();
  const storedCheck = useAppSelector((state) => foodChecks.selectById(state, id));
  const barcodeCheck = useAppSelector((state) => foodChecks.selectById(state, gtin ?? ''));
  const [check, setCheck] = useState<FoodCheck | undefined>(storedCheck);
  const [isEditing, setIsEditing] = useState(false);

  function submitLabel(values: LabelFormValues): void {
    const submittedCheck: FoodCheck = {
      id: idGenerator.createId(),
      gtin: gtin ?? null,
      product: barcodeCheck?.product ?? null,
      readAt: clock.getCurrentDate().toISOString(),
      ...check,
      ...values,
    };
    write(saveCheck(submittedCheck));
    setCheck(submittedCheck);
    setIsEditing(false);
  }

  if (!check) return <LabelForm initialSource={source} onSubmit={submitLabel} />;
  if (isEditing) return <LabelForm initialValues={check} onSubmit={submitLabel} />;

  const origin =
    check.method === 'photo' ? 'Read from your photo, on this phone' : 'From the text you entered';
  return (
    <CheckResult
      check={check}
      details={[origin, `Checked ${formatDay(new Date(check.readAt), currentDate)}`]}
      labelAccessory={<TextLink label="Edit text" onPress={() => setIsEditing(true)} />}
    />
  );
}
