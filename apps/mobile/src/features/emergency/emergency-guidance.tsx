import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  Card,
  createThemedStyles,
  Footnote,
  ListCard,
  ListRow,
  radii,
  Row,
  Section,
  Text,
} from '../../ui/index.ts';

const STEPS = [
  {
    title: 'Use epinephrine',
    subtitle: 'Auto-injector: outer thigh, through clothes if needed. Nasal spray: in one nostril.',
  },
  { title: 'Call and say “anaphylaxis”', subtitle: 'Even if you start to feel better' },
  {
    title: 'Lie down, legs raised',
    subtitle: 'Sit up if breathing is hard. On your side if vomiting; on your left side if pregnant.',
  },
  {
    title: 'No better in 5 minutes?',
    subtitle: 'Use your second device, also if symptoms return. Nasal spray: same nostril.',
  },
  { title: 'Other medicines come after', subtitle: 'Antihistamines and inhalers never replace epinephrine.' },
  { title: 'Go to the emergency room', subtitle: 'Stay for at least 4 hours, because symptoms can return.' },
];

const SYMPTOMS = [
  'Trouble breathing, wheezing or a repeated cough',
  'A tight throat, or trouble swallowing',
  'Marked swelling of the tongue or lips',
  'Faintness, a weak pulse, or pale or blue skin',
  'Hives over much of the body',
  'Repeated vomiting or severe diarrhea',
  'Severe stomach pain hours after eating mammal meat',
  'Confusion, or a sense of doom',
  'Mild symptoms in two or more parts of the body, such as itching with nausea',
];

export function EmergencySteps(): ReactElement {
  const styles = useStyles();
  return (
    <ListCard>
      {STEPS.map(({ title, subtitle }, index) => (
        <ListRow
          key={title}
          title={title}
          subtitle={subtitle}
          leading={
            <View style={styles.stepNumber}>
              <Text variant="button" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </Text>
            </View>
          }
        />
      ))}
    </ListCard>
  );
}

export function EmergencySymptoms(): ReactElement {
  return (
    <Section title="Use it for any one of these">
      <Card>
        {SYMPTOMS.map((symptom) => (
          <Row key={symptom} align="flex-start">
            <Text color="secondaryText" aria-hidden style={{ flexShrink: 0 }}>
              •
            </Text>
            <Text>{symptom}</Text>
          </Row>
        ))}
      </Card>
      <Footnote message="An expired device is better than none. Based on the FARE emergency care plan; follow your own plan if your clinician gave you one." />
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepNumber: {
    width: 34,
    height: 34,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tile,
  },
}));
