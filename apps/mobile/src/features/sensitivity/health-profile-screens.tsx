import { isEqual } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { useAppSelector, useWrite } from '../../store/index.ts';
import { Button, DiscardGuard, Screen, StackHeader } from '../../ui/index.ts';
import { AnaphylaxisPicker } from './anaphylaxis-picker.tsx';
import { LevelPicker } from './level-picker.tsx';
import { type HealthProfile, healthProfile } from './records.ts';

export function LevelScreen(): ReactElement | null {
  return (
    <HealthProfileForm
      renderPicker={(draft, updateDraft) => (
        <LevelPicker
          value={draft.sensitivityLevel}
          onChange={(sensitivityLevel) => updateDraft({ sensitivityLevel })}
        />
      )}
    />
  );
}

export function AnaphylaxisScreen(): ReactElement | null {
  return (
    <HealthProfileForm
      renderPicker={(draft, updateDraft) => (
        <AnaphylaxisPicker
          value={draft.anaphylaxisHistory}
          onChange={(anaphylaxisHistory) => updateDraft({ anaphylaxisHistory })}
        />
      )}
    />
  );
}

type HealthProfileFormProps = {
  renderPicker: (
    draft: HealthProfile,
    updateDraft: (changes: Partial<HealthProfile>) => void,
  ) => ReactElement;
};

function HealthProfileForm({ renderPicker }: HealthProfileFormProps): ReactElement | null {
  const write = useWrite();
  const savedProfile = useAppSelector(healthProfile.select);
  const [changes, setChanges] = useState<Partial<HealthProfile>>({});
  const [isFinished, setIsFinished] = useState(false);
  if (!savedProfile) return null;

  const draft = { ...savedProfile, ...changes };
  return (
    <Screen
      header={<StackHeader />}
      footer={<Button label="Save" onPress={() => setIsFinished(write(healthProfile.save(draft)))} />}
    >
      {renderPicker(draft, setChanges)}
      <DiscardGuard hasChanges={!isEqual(draft, savedProfile)} isFinished={isFinished} />
    </Screen>
  );
}
