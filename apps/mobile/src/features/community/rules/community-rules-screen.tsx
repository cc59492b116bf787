import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import type { ReactElement } from 'react';

import { useOpenUrl } from '../../../services/index.ts';
import {
  Button,
  IconTile,
  ListCard,
  ListRow,
  ListSkeleton,
  PageTitle,
  Screen,
  Section,
  StackHeader,
  Text,
  TextLink,
} from '../../../ui/index.ts';
import { useSignedInUser } from '../../account/index.ts';
import { useChange } from '../actions/use-change.ts';
import { Avatar } from '../members/avatar.tsx';
import { useGetContactQuery, useListBlockedMembersQuery } from '../queries.ts';

const RULES = [
  { icon: HandHeartIcon, title: 'Be kind', text: 'No harassment, hate, threats or sexual content.' },
  {
    icon: StethoscopeIcon,
    title: 'Share experience, not treatment',
    text: 'Never tell someone to skip a medication, delay epinephrine or test a food.',
  },
  {
    icon: MegaphoneIcon,
    title: 'Be honest',
    text: 'Review places you have eaten at. No advertising or spam.',
  },
  {
    icon: LockSimpleIcon,
    title: 'Respect privacy',
    text: 'Anyone can read what you post. Leave out other people’s names, faces and health details.',
  },
];

export function CommunityRulesScreen(): ReactElement {
  const isSignedIn = useSignedInUser() !== null;
  return (
    <Screen header={<StackHeader />}>
      <PageTitle
        title="Community rules"
        description="People here rely on each other. Posts that break these rules are removed."
      />
      <ListCard>
        {RULES.map(({ icon, title, text }) => (
          <ListRow key={title} title={title} subtitle={text} leading={<IconTile icon={icon} />} />
        ))}
      </ListCard>
      <Section title="If something is wrong">
        <Text color="secondaryText">
          Tap the three dots on a post to report it or block its author. Three reports hide a post until a
          curator has looked at it.
        </Text>
        <ContactRow />
      </Section>
      {isSignedIn && (
        <Section title="Blocked members">
          <BlockedMembers />
        </Section>
      )}
    </Screen>
  );
}

function ContactRow(): ReactElement | null {
  const { data: contact, error, refetch } = useGetContactQuery();
  const openUrl = useOpenUrl();
  if (error)
    return <Button label="Load the contact address" variant="secondary" onPress={() => void refetch()} />;
  if (!contact?.email) return null;
  return (
    <ListCard>
      <ListRow
        title="Contact the curators"
        subtitle={contact.email}
        leading={<IconTile icon={EnvelopeSimpleIcon} />}
        onPress={() => openUrl(`mailto:${contact.email}`)}
      />
    </ListCard>
  );
}

function BlockedMembers(): ReactElement {
  const { data, error, refetch } = useListBlockedMembersQuery();
  const sendChange = useChange();
  if (error)
    return <Button label="Couldn’t load. Try again" variant="secondary" onPress={() => void refetch()} />;
  if (!data) return <ListSkeleton label="Loading blocked members" rowCount={1} />;
  if (data.members.length === 0) return <Text color="secondaryText">You haven’t blocked anyone.</Text>;
  return (
    <ListCard>
      {data.members.map((member) => (
        <ListRow
          key={member.id}
          title={member.displayName}
          leading={<Avatar member={member} />}
          trailing={
            <TextLink
              label="Unblock"
              onPress={() =>
                sendChange({ method: 'DELETE', url: `/blocks/${member.id}` }, 'Member unblocked')
              }
            />
          }
        />
      ))}
    </ListCard>
  );
}
