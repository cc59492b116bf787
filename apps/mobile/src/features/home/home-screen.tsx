import { format } from 'date-fns';
import { router } from 'expo-router';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';

import { useCurrentDate, useIsOnline } from '../../services/index.ts';
import { UnreadableRecordsNotice } from '../../store/index.ts';
import { Column, IconButton, ListCard, OfflineNotice, Screen, Section, TabHeader } from '../../ui/index.ts';
import { MedicationSearchButton } from '../medications/index.ts';
import { LevelRow } from '../sensitivity/index.ts';

export function HomeScreen(): ReactElement {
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
      </Column>
      <Section title="Verdicts follow your level">
        <ListCard>
          <LevelRow />
        </ListCard>
      </Section>
    </Screen>
  );
}
