import { type ChefCardLanguage, type ChefCardSection, createChefCard } from '@alpha-gal/domain';
import { ChefHatIcon } from 'phosphor-react-native/src/icons/ChefHat';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import type { Icon } from 'phosphor-react-native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../store/index.ts';
import {
  Column,
  Disclaimer,
  ListCard,
  radii,
  Row,
  Screen,
  SegmentedControl,
  spacing,
  StackHeader,
  Text,
  useColors,
} from '../../ui/index.ts';
import { healthProfile, useSensitivityProfile } from '../sensitivity/index.ts';

const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
] as const;

export function ChefCardScreen(): ReactElement {
  const colors = useColors();
  const [language, setLanguage] = useState<ChefCardLanguage>('en');
  const hasHadAnaphylaxis = useAppSelector(healthProfile.select)?.anaphylaxisHistory === 'yes';
  const card = createChefCard(useSensitivityProfile(), hasHadAnaphylaxis, language);

  return (
    <Screen
      header={
        <>
          <StackHeader title="Chef card" />
          <SegmentedControl label="Language" options={LANGUAGES} value={language} onChange={setLanguage} />
        </>
      }
    >
      <Column gap="xxl" accessibilityLanguage={language}>
        <View style={[styles.banner, { backgroundColor: colors.brand }]}>
          <ChefHatIcon size={36} color={colors.onBrand} weight="fill" />
          <Text role="heading" variant="title" color="onBrand">
            {card.title}
          </Text>
          <Text color="onBrand" style={styles.largeText}>
            {card.warning}
          </Text>
        </View>
        <CardSection section={card.foods} icon={ProhibitIcon} />
        <CardSection section={card.questions} icon={QuestionIcon} />
        <Text style={styles.largeText}>{card.closing}</Text>
      </Column>
      <Disclaimer />
    </Screen>
  );
}

type CardSectionProps = { section: ChefCardSection; icon: Icon };

function CardSection({ section, icon: LineIcon }: CardSectionProps): ReactElement {
  const colors = useColors();
  return (
    <Column gap="md">
      <Text role="heading" variant="subtitle">
        {section.title}
      </Text>
      <ListCard>
        {section.lines.map((line) => (
          <Row key={line} gap="md" align="flex-start" style={styles.line}>
            <LineIcon size={28} color={colors.brand} weight="bold" />
            <Column isFlexible>
              <Text variant="bodyStrong" style={styles.largeText}>
                {line}
              </Text>
            </Column>
          </Row>
        ))}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.xl, gap: spacing.md, borderRadius: radii.sheet },
  line: { paddingVertical: spacing.md },
  largeText: { fontSize: 21, lineHeight: 28 },
});
