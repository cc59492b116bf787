import pillEmoji from '@lobehub/fluent-emoji-3d/assets/1f48a.webp';
import { router } from 'expo-router';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';

import {
  Badge,
  Button,
  Column,
  Disclaimer,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  PageTitle,
  Screen,
  StackHeader,
} from '../../../ui/index.ts';
import { MedicationRow } from '../medication-row.tsx';
import { openRefillScanner } from './refill-row.tsx';
import { type MyMedications, useMyMedications } from './use-my-medications.ts';

export function MyMedicationsScreen(): ReactElement {
  const { saved, typed } = useMyMedications();
  const isEmpty = saved.length + typed.length === 0;
  return (
    <Screen
      header={<StackHeader />}
      footer={
        <>
          <Button icon={PlusIcon} label="Find a medication" onPress={() => router.push('/medications')} />
          <Button variant="plain" label="Type one in" onPress={() => router.push('/medications/typed')} />
          <Disclaimer />
        </>
      }
    >
      <PageTitle
        title="My medications"
        description={isEmpty ? undefined : 'They open offline and never use a search.'}
      />
      {isEmpty ? (
        <EmptyState
          emoji={pillEmoji}
          title="Nothing saved yet"
          message="Open a medication and tap the bookmark. We’ll tell you if its ingredients change, and list it on your medical card."
        />
      ) : (
        <Column gap="md">
          {saved.map((entry) => (
            <SavedMedicationCard key={entry.summary.sourceId} entry={entry} />
          ))}
          {typed.map(({ id, name, note }) => (
            <ListCard key={id}>
              <ListRow
                leading={<IconTile icon={PencilSimpleIcon} />}
                title={name}
                subtitle={note}
                onPress={() => router.push({ pathname: '/medications/typed', params: { id } })}
              >
                <Badge label="Not rated" color="unknownText" tint="unknownTint" />
              </ListRow>
            </ListCard>
          ))}
        </Column>
      )}
    </Screen>
  );
}

function SavedMedicationCard({ entry }: { entry: MyMedications['saved'][number] }): ReactElement {
  const { summary, rating, hasChanged, isDelisted } = entry;
  return (
    <ListCard>
      <MedicationRow
        summary={summary}
        rating={rating}
        onPress={() => router.push({ pathname: '/medications/[id]', params: { id: summary.sourceId } })}
      >
        {hasChanged && <Badge icon={BellIcon} label="Ingredients changed" />}
        {isDelisted && <Badge label="No longer in our catalog" color="unknownText" tint="unknownTint" />}
      </MedicationRow>
      {!summary.isEmergency && (
        <Button
          variant="plain"
          icon={BarcodeIcon}
          label="Check my refill"
          onPress={() => openRefillScanner(summary.sourceId)}
        />
      )}
    </ListCard>
  );
}
