import type { ReactElement } from 'react';

import { ChoiceCard, Column, Footnote, PageTitle } from '../../ui/index.ts';
import type { AnaphylaxisHistory } from './records.ts';

export const ANAPHYLAXIS_LABELS: Record<AnaphylaxisHistory, string> = {
  yes: 'Yes, I have',
  no: 'No, never',
  unsure: 'I’m not sure',
};

type AnaphylaxisPickerProps = {
  value: AnaphylaxisHistory | null;
  onChange: (history: AnaphylaxisHistory) => void;
};

export function AnaphylaxisPicker({ value, onChange }: AnaphylaxisPickerProps): ReactElement {
  return (
    <Column gap="lg">
      <PageTitle
        title="Have you had anaphylaxis?"
        description="That is a severe reaction, such as trouble breathing, a tight throat, fainting, or symptoms in several parts of the body at once."
      />
      <Column role="radiogroup" aria-label="Anaphylaxis history" gap="md">
        {(['yes', 'no', 'unsure'] as const).map((history) => (
          <ChoiceCard
            key={history}
            title={ANAPHYLAXIS_LABELS[history]}
            isSelected={history === value}
            onPress={() => onChange(history)}
          />
        ))}
      </Column>
      <Footnote message="Your answer goes on the cards that you show to a chef or a clinician. It does not change any verdict." />
    </Column>
  );
}
