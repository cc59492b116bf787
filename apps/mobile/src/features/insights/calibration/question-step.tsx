import type { ReactElement } from 'react';

import { Button, ChoiceCard, Column, Footnote, PageTitle, Screen } from '../../../ui/index.ts';
import type { Question } from './questions.ts';

type QuestionStepProps<Answer> = {
  header: ReactElement;
  question: Question<Answer>;
  answer: Answer | undefined;
  footnote?: string;
  onAnswer: (answer: Answer) => void;
  onContinue: () => void;
};

export function QuestionStep<Answer extends string>({
  header,
  question,
  answer,
  footnote,
  onAnswer,
  onContinue,
}: QuestionStepProps<Answer>): ReactElement {
  return (
    <Screen header={header} footer={<Button label="Continue" isDisabled={!answer} onPress={onContinue} />}>
      <PageTitle title={question.title} description={question.description} />
      <Column role="radiogroup" aria-label={question.title} gap="md">
        {question.options.map(({ value, title, description }) => (
          <ChoiceCard
            key={value}
            title={title}
            description={description}
            isSelected={value === answer}
            onPress={() => onAnswer(value)}
          />
        ))}
      </Column>
      {footnote && <Footnote message={footnote} />}
    </Screen>
  );
}
