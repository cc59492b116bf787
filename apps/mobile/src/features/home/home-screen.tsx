import saladEmoji from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import testTubeEmoji from '@lobehub/fluent-emoji-3d/assets/1f9ea.webp';
import bandageEmoji from '@lobehub/fluent-emoji-3d/assets/1fa79.webp';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { ChefHatIcon } from 'phosphor-react-native/src/icons/ChefHat';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';

import { useCurrentDate, useIsOnline } from '../../services/index.ts';
import { UnreadableRecordsNotice } from '../../store/index.ts';
import {
  ActionTiles,
  Column,
  Disclaimer,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  OfflineNotice,
  Row,
  Screen,
  Section,
  TabHeader,
  Text,
  TextLink,
  useColors,
} from '../../ui/index.ts';
import { TodaysMeals } from '../log/index.ts';
import { MedicationSearchButton, MyMedicationsRow } from '../medications/index.ts';
import { LatestVitals } from '../vitals/index.ts';

const ACTIONS = [
  { label: 'Log a meal', emoji: saladEmoji, onPress: () => router.navigate('/log/meal') },
  { label: 'Check a label', emoji: testTubeEmoji, onPress: () => router.navigate('/check/label') },
  { label: 'Log a reaction', emoji: bandageEmoji, onPress: () => router.navigate('/log/reaction') },
];

const LINKS = [
  { title: 'Chef card', subtitle: 'Show it to the kitchen', icon: ChefHatIcon, path: '/chef-card' },
  {
    title: 'Medical card',
    subtitle: 'Show it to your care team',
    icon: IdentificationCardIcon,
    path: '/medical-card',
  },
] as const;

export function HomeScreen(): ReactElement {
  const colors = useColors();
  const currentDate = useCurrentDate();
  const isOnline = useIsOnline();
  return (
    <Screen
      isTab
      header={
        <TabHeader overline={format(currentDate, 'EEEE, MMM d')} title="Today">
          <IconButton icon={UserIcon} label="Profile" onPress={() => router.push('/profile')} />
        </TabHeader>
      }
    >
      <Column gap="md">
        <UnreadableRecordsNotice />
        {!isOnline && <OfflineNotice message="You’re offline. Emergency help still works." />}
        <MedicationSearchButton />
        <ActionTiles actions={ACTIONS} />
      </Column>
      <Section title="Meals" accessory={<TextLink label="See log" onPress={() => router.navigate('/log')} />}>
        <TodaysMeals />
      </Section>
      <Section
        title="Vitals"
        accessory={
          <Row gap="xs">
            <LockSimpleIcon size={14} color={colors.secondaryText} weight="fill" />
            <Text variant="caption" color="secondaryText">
              Stays on this phone
            </Text>
          </Row>
        }
      >
        <LatestVitals />
      </Section>
      <ListCard>
        <MyMedicationsRow />
        {LINKS.map(({ title, subtitle, icon, path }) => (
          <ListRow
            key={path}
            leading={<IconTile icon={icon} />}
            title={title}
            subtitle={subtitle}
            onPress={() => router.push(path)}
          />
        ))}
      </ListCard>
      <Disclaimer />
    </Screen>
  );
}
