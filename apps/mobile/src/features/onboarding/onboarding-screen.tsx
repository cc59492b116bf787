import type { SensitivityLevel } from '@alpha-gal/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../services/index.ts';
import { UnreadableRecordsNotice, useWrite } from '../../store/index.ts';
import { Button, Screen } from '../../ui/index.ts';
import {
  type AnaphylaxisHistory,
  AnaphylaxisPicker,
  healthProfile,
  LevelPicker,
} from '../sensitivity/index.ts';
import { ConnectHealthButton, VitalsRationale } from '../vitals/index.ts';
import { DisclaimerStep } from './disclaimer-step.tsx';
import { OnboardingHeader } from './onboarding-header.tsx';

export function OnboardingScreen(): ReactElement {
  const { clock } = useServices();
  const write = useWrite();
  const [stepIndex, setStepIndex] = useState(0);
  const [sensitivityLevel, setSensitivityLevel] = useState<SensitivityLevel | null>(null);
  const [anaphylaxisHistory, setAnaphylaxisHistory] = useState<AnaphylaxisHistory | null>(null);

  function showNextStep(): void {
    setStepIndex(stepIndex + 1);
  }

  function finishOnboarding(): void {
    if (!sensitivityLevel || !anaphylaxisHistory) return;
    const disclaimerAcceptedAt = clock.getCurrentDate().toISOString();
    if (write(healthProfile.save({ sensitivityLevel, anaphylaxisHistory, disclaimerAcceptedAt })))
      router.dismissTo('/');
  }

  const steps = [
    {
      content: <DisclaimerStep />,
      footer: <Button label="I understand and accept" onPress={showNextStep} />,
    },
    {
      content: <LevelPicker value={sensitivityLevel} onChange={setSensitivityLevel} />,
      footer: <Button label="Continue" isDisabled={!sensitivityLevel} onPress={showNextStep} />,
    },
    {
      content: <AnaphylaxisPicker value={anaphylaxisHistory} onChange={setAnaphylaxisHistory} />,
      footer: <Button label="Continue" isDisabled={!anaphylaxisHistory} onPress={showNextStep} />,
    },
    {
      content: <VitalsRationale />,
      footer: (
        <>
          <ConnectHealthButton onFinish={finishOnboarding} />
          <Button label="Not now" variant="plain" onPress={finishOnboarding} />
        </>
      ),
    },
  ];

  return (
    <Screen
      key={stepIndex}
      header={<OnboardingHeader stepIndex={stepIndex} stepCount={steps.length} onStepChange={setStepIndex} />}
      footer={steps[stepIndex]?.footer}
    >
      <UnreadableRecordsNotice />
      {steps[stepIndex]?.content}
    </Screen>
  );
}
