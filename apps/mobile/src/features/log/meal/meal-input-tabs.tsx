import { MAX_ITEM_NAME_LENGTH } from '@alpha-gal/api';
import type { MealItem } from '@alpha-gal/domain';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../../services/index.ts';
import {
  Button,
  ChoiceCard,
  Column,
  Notice,
  SegmentedControl,
  TextField,
  TextLink,
} from '../../../ui/index.ts';
import { LabelPhotoInput } from '../../scan/index.ts';
import { BarcodeInput } from './barcode-input.tsx';
import { EMPTY_LABEL_INPUT, type MealInputState } from './use-meal-input.ts';
import { VoiceRecorder } from './voice-recorder.tsx';

const MAX_TEXT_LENGTH = 1000;

const TABS = [
  { value: 'text', label: 'Text' },
  { value: 'voice', label: 'Voice' },
  { value: 'photo', label: 'Photo' },
  { value: 'barcode', label: 'Barcode' },
] as const;
type Tab = (typeof TABS)[number]['value'];

/** Why the Text tab opened in place of another. */
const FALLBACK_MESSAGES = {
  denied: 'The microphone is off for this app, so type your meal instead.',
  unsupported:
    'This phone can’t turn English speech into text without sending it away, so type your meal instead.',
  'not-found': 'That barcode isn’t in our catalog. Type what it is instead.',
  offline: 'Looking up a barcode needs a connection. Type what it is instead.',
  failed: 'We couldn’t look up that barcode. Type what it is instead.',
};
type FallbackCause = keyof typeof FALLBACK_MESSAGES;

type MealInputTabsProps = { state: MealInputState; onAddItem: (item: MealItem) => void };

export function MealInputTabs({ state, onAddItem }: MealInputTabsProps): ReactElement {
  const { speech, linkOpener } = useServices();
  const { input, textItems, labelItem, isLabelTooLong, updateInput } = state;
  const [tab, setTab] = useState<Tab>('text');
  const [fallbackCause, setFallbackCause] = useState<FallbackCause | null>(null);

  function openTextTab(cause: FallbackCause): void {
    setFallbackCause(cause);
    setTab('text');
  }

  async function openTab(newTab: Tab): Promise<void> {
    const access =
      newTab === 'voice' ? await speech.requestAccess().catch(() => 'unsupported' as const) : 'granted';
    if (access !== 'granted') return openTextTab(access);
    setFallbackCause(null);
    setTab(newTab);
  }

  function keepLabelItem(item: MealItem): void {
    onAddItem(item);
    updateInput(EMPTY_LABEL_INPUT);
  }

  return (
    <Column gap="lg">
      <SegmentedControl label="How to log" options={TABS} value={tab} onChange={openTab} />
      {fallbackCause && (
        <Notice message={FALLBACK_MESSAGES[fallbackCause]}>
          {fallbackCause === 'denied' && (
            <TextLink size="detail" label="Open Settings" onPress={() => void linkOpener.openAppSettings()} />
          )}
        </Notice>
      )}
      {tab === 'voice' && (
        <VoiceRecorder
          text={input.text}
          onChangeText={(text) => updateInput({ text, isDictated: true })}
          onUnavailable={openTextTab}
        />
      )}
      {(tab === 'text' || tab === 'voice') && (
        <>
          <TextField
            label="What did you eat?"
            placeholder={
              tab === 'voice' ? 'Your words appear here, ready to edit' : 'Oatmeal, banana and coffee'
            }
            multiline
            maxLength={MAX_TEXT_LENGTH}
            value={input.text}
            onChangeText={(text) => updateInput({ text })}
          />
          {textItems.length > 0 && (
            <CompletenessChoice
              isSelected={input.isTextComplete}
              onChange={(isTextComplete) => updateInput({ isTextComplete })}
            />
          )}
        </>
      )}
      {tab === 'photo' && (
        <>
          <LabelPhotoInput
            error={
              isLabelTooLong ? 'That’s too long for one label. Keep only the ingredient list.' : undefined
            }
            value={input.labelText}
            onChangeText={(labelText) => updateInput({ labelText })}
          />
          {labelItem && (
            <>
              <TextField
                label="Product name (optional)"
                maxLength={MAX_ITEM_NAME_LENGTH}
                value={input.productName}
                onChangeText={(productName) => updateInput({ productName })}
              />
              <CompletenessChoice
                isSelected={input.isLabelComplete}
                onChange={(isLabelComplete) => updateInput({ isLabelComplete })}
              />
              <Button variant="plain" label="Add another product" onPress={() => keepLabelItem(labelItem)} />
            </>
          )}
        </>
      )}
      {tab === 'barcode' && <BarcodeInput onAddItem={onAddItem} onUnavailable={openTextTab} />}
    </Column>
  );
}

type CompletenessChoiceProps = { isSelected: boolean; onChange: (isSelected: boolean) => void };

function CompletenessChoice({ isSelected, onChange }: CompletenessChoiceProps): ReactElement {
  return (
    <ChoiceCard
      role="checkbox"
      title="That’s every ingredient"
      description={isSelected ? 'Including oil, butter and sauces' : 'For now, the list counts as incomplete'}
      isSelected={isSelected}
      onPress={() => onChange(!isSelected)}
    />
  );
}
