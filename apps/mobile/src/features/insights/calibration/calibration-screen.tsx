import { CALIBRATION_TOPICS, type CalibrationInput } from '@alpha-gal/domain';
import { type ReactElement, useState } from 'react';

import { Button, Disclaimer, Screen, StackHeader } from '../../../ui/index.ts';
import { OnboardingHeader } from '../../onboarding/index.ts';
import { CALIBRATION } from '../insight-tools.ts';
import { PremiumGate } from '../premium-gate.tsx';
import { ToolIntroduction } from '../tool-introduction.tsx';
import { ProposalsStep } from './proposals-step.tsx';
import { QuestionStep } from './question-step.tsx';
import { TICK_BITE_QUESTION, type TickBiteAnswer, TOPIC_QUESTIONS } from './questions.ts';

/** The introduction is step 0, and each topic's question follows it. */
const TICK_BITE_STEP_INDEX = CALIBRATION_TOPICS.length + 1;
const STEP_COUNT = TICK_BITE_STEP_INDEX + 2;

export function CalibrationScreen(): ReactElement {
  return (
    <PremiumGate tool={CALIBRATION}>
      <CalibrationSteps />
    </PremiumGate>
  );
}

function CalibrationSteps(): ReactElement {
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState<CalibrationInput['answers']>({});
  const [tickBiteAnswer, setTickBiteAnswer] = useState<TickBiteAnswer>();
  const showNextStep = (): void => setStepIndex(stepIndex + 1);
  const header = (
    <OnboardingHeader stepIndex={stepIndex} stepCount={STEP_COUNT} onStepChange={setStepIndex} />
  );
  const topic = CALIBRATION_TOPICS[stepIndex - 1];

  if (stepIndex === 0) {
    return (
      <Screen
        header={<StackHeader title={CALIBRATION.title} />}
        footer={<Button label="Start the review" onPress={showNextStep} />}
      >
        <ToolIntroduction tool={CALIBRATION} />
        <Disclaimer />
      </Screen>
    );
  }
  if (topic) {
    return (
      <QuestionStep
        key={topic.key}
        header={header}
        question={TOPIC_QUESTIONS[topic.key]}
        answer={answers[topic.key]}
        footnote="Answer from what has happened since your allergy began. Never eat or take something to find out."
        onAnswer={(answer) => setAnswers({ ...answers, [topic.key]: answer })}
        onContinue={showNextStep}
      />
    );
  }
  if (stepIndex === TICK_BITE_STEP_INDEX) {
    return (
      <QuestionStep
        header={header}
        question={TICK_BITE_QUESTION}
        answer={tickBiteAnswer}
        onAnswer={setTickBiteAnswer}
        onContinue={showNextStep}
      />
    );
  }
  return <ProposalsStep header={header} answers={answers} mayHaveTickBite={tickBiteAnswer !== 'no'} />;
}
