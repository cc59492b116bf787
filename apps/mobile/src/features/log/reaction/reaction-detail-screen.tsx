import type { Reaction } from '@alpha-gal/domain';
import { format } from 'date-fns/format';
import { router, useLocalSearchParams } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../../store/index.ts';
import {
  Button,
  Card,
  Column,
  DiscardGuard,
  Disclaimer,
  EmergencyButton,
  EmptyState,
  IconButton,
  PageTitle,
  Screen,
  StackHeader,
  Text,
} from '../../../ui/index.ts';
import { getReactionTitle, joinLabels } from '../entries/describe-entry.ts';
import { REACTION_EMOJI } from '../entries/entry-emoji.ts';
import { COFACTOR_LABELS, SEVERITY_LABELS, TREATMENT_LABELS } from '../entries/labels.ts';
import { useEntrySubmit } from '../entries/use-entry-submit.ts';
import { reactions } from '../records.ts';
import { PrecedingEntriesSection } from './preceding-entries-section.tsx';

export function ReactionDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const reaction = useAppSelector((state) => reactions.selectById(state, id));
  const { isFinished, deleteEntry } = useEntrySubmit<Reaction>('Reaction', reactions);
  return (
    <Screen
      header={
        <StackHeader>
          <EmergencyButton />
          {reaction && <IconButton icon={TrashIcon} label="Delete" onPress={() => deleteEntry(reaction)} />}
        </StackHeader>
      }
      footer={
        reaction && (
          <Button
            label={reaction.symptoms.length === 0 ? 'Add symptoms' : 'Edit'}
            variant={reaction.symptoms.length === 0 ? 'primary' : 'secondary'}
            icon={PencilSimpleIcon}
            onPress={() => router.push({ pathname: '/log/reaction', params: { id } })}
          />
        )
      }
    >
      {reaction ? (
        <>
          <PageTitle
            title={getReactionTitle(reaction)}
            description={format(reaction.onsetAt, "EEEE, PP 'at' p")}
          />
          <PrecedingEntriesSection onsetAt={reaction.onsetAt} />
          <ReactionFacts reaction={reaction} />
          <Disclaimer />
        </>
      ) : (
        <EmptyState
          emoji={REACTION_EMOJI}
          title="No longer in your log"
          message="This reaction was deleted."
        />
      )}
      <DiscardGuard hasChanges={false} isFinished={isFinished} />
    </Screen>
  );
}

function ReactionFacts({ reaction }: { reaction: Reaction }): ReactElement | null {
  const facts = [
    { label: 'Severity', value: reaction.severity && SEVERITY_LABELS[reaction.severity] },
    { label: 'Treatment', value: joinLabels(reaction.treatments.map((key) => TREATMENT_LABELS[key])) },
    { label: 'Epinephrine given at', value: reaction.doseTimes.map((time) => format(time, 'p')).join(', ') },
    { label: 'Around that time', value: joinLabels(reaction.cofactors.map((key) => COFACTOR_LABELS[key])) },
    { label: 'Notes', value: reaction.notes.trim() },
  ].filter(({ value }) => value);
  if (facts.length === 0) return null;
  return (
    <Card>
      <Column gap="md">
        {facts.map(({ label, value }) => (
          <Column key={label} accessible>
            <Text variant="detail" color="secondaryText">
              {label}
            </Text>
            <Text>{value}</Text>
          </Column>
        ))}
      </Column>
    </Card>
  );
}
