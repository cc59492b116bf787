import lockEmoji from '@lobehub/fluent-emoji-3d/assets/1f510.webp';
import { router } from 'expo-router';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../../store/index.ts';
import {
  Button,
  Card,
  Column,
  EmojiTile,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Text,
} from '../../../ui/index.ts';
import { currentAccount } from '../records.ts';
import { openSignIn } from '../sign-in/open-sign-in.ts';
import { SyncRow } from './sync-row.tsx';

/** Who is signed in and how far the sync is, or an invitation to sign in. */
export function AccountCard(): ReactElement {
  const account = useAppSelector(currentAccount.select);
  if (!account) {
    return (
      <SignInCard
        title="You’re a guest"
        message="Every safety check works without an account. Sign in to back up your log and join the community."
      />
    );
  }
  if (account.isExpired) {
    return (
      <SignInCard
        title="Your sign-in has expired"
        message={`Everything is still on this phone. Sign in as ${account.user.email} to keep syncing.`}
      />
    );
  }
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={UserIcon} />}
        title={account.user.displayName}
        onPress={() => router.push('/account/name')}
      >
        <Text
          variant="detail"
          color="secondaryText"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={{ maxWidth: '100%' }}
        >
          {account.user.email}
        </Text>
      </ListRow>
      <SyncRow />
    </ListCard>
  );
}

function SignInCard({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Card>
      <Column gap="lg">
        <Row gap="md" align="flex-start">
          <EmojiTile source={lockEmoji} />
          <Column isFlexible>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="detail" color="secondaryText">
              {message}
            </Text>
          </Column>
        </Row>
        <Button label="Sign in" onPress={() => openSignIn()} />
      </Column>
    </Card>
  );
}
