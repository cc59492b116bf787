import { type CalibrationAnswer, type CalibrationTopicKey, RECENT_DAY_COUNT } from '@alpha-gal/domain';

export type Question<Answer> = {
  title: string;
  description: string;
  options: { value: Answer; title: string; description?: string }[];
};

export type TickBiteAnswer = 'yes' | 'no' | 'unsure';

const TOPIC_OPTIONS: Question<CalibrationAnswer>['options'] = [
  { value: 'reacts', title: 'I’ve had symptoms', description: 'Even once, or only mild ones' },
  { value: 'avoids', title: 'I stay away from it', description: 'By choice, or on my clinician’s advice' },
  { value: 'tolerates', title: 'No symptoms', description: 'I already have it regularly' },
  { value: 'unsure', title: 'I’m not sure' },
];

export const TOPIC_QUESTIONS: Record<CalibrationTopicKey, Question<CalibrationAnswer>> = {
  dairy: {
    title: 'How has dairy been for you?',
    description: 'Milk, cheese, butter, ice cream and whey.',
    options: TOPIC_OPTIONS,
  },
  gelatin: {
    title: 'How has gelatin been for you?',
    description: 'Swallowed, as in gummies, marshmallows and capsules.',
    options: TOPIC_OPTIONS,
  },
  additives: {
    title: 'How about hidden additives?',
    description: 'Carrageenan, natural flavors and rennet.',
    options: TOPIC_OPTIONS,
  },
  traces: {
    title: 'How about trace ingredients?',
    description: 'Glycerin, and fillers in tablets such as lactose and magnesium stearate.',
    options: TOPIC_OPTIONS,
  },
};

export const TICK_BITE_QUESTION: Question<TickBiteAnswer> = {
  title: `Any tick bite in the last ${RECENT_DAY_COUNT} days?`,
  description: 'A new bite can make the allergy worse.',
  options: [
    { value: 'yes', title: 'Yes' },
    { value: 'no', title: 'No' },
    { value: 'unsure', title: 'I’m not sure' },
  ],
};
