import { findIngredient } from '@alpha-gal/domain';
import ambulanceEmoji from '@lobehub/fluent-emoji-3d/assets/1f691.webp';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';

import { useCurrentDate } from '../../services/index.ts';
import { useAppSelector } from '../../store/index.ts';
import {
  Badge,
  Button,
  Card,
  EmojiTile,
  formatDay,
  ListCard,
  ListRow,
  Section,
  Text,
  VERDICTS,
} from '../../ui/index.ts';
import { ANAPHYLAXIS_LABELS } from './anaphylaxis-picker.tsx';
import { LEVELS } from './level-picker.tsx';
import { healthProfile, type Tolerance, tolerances, useSensitivityProfile } from './records.ts';

function LevelRow(): ReactElement {
  const { sensitivityLevel } = useSensitivityProfile();
  const { title, emoji } = LEVELS[sensitivityLevel];
  return (
    <ListRow
      leading={<EmojiTile source={emoji} />}
      title={`Level ${sensitivityLevel}`}
      subtitle={title}
      onPress={() => router.push('/profile/level')}
    />
  );
}

export function SensitivitySection(): ReactElement {
  const anaphylaxisHistory = useAppSelector(healthProfile.select)?.anaphylaxisHistory ?? 'unsure';
  return (
    <Section title="Your sensitivity">
      <ListCard>
        <LevelRow />
        <ListRow
          leading={<EmojiTile source={ambulanceEmoji} />}
          title="Had anaphylaxis?"
          subtitle={ANAPHYLAXIS_LABELS[anaphylaxisHistory]}
          onPress={() => router.push('/profile/anaphylaxis')}
        />
      </ListCard>
    </Section>
  );
}

export function TolerancesSection(): ReactElement {
  const entries = useAppSelector(tolerances.selectAll);
  return (
    <Section title="Tolerances and reactions">
      {entries.length === 0 ? (
        <Card>
          <Text color="secondaryText">
            Everyone differs. Add an ingredient that you know you tolerate or react to, and verdicts will
            follow it.
          </Text>
        </Card>
      ) : (
        <ListCard>
          {entries.map((tolerance) => (
            <ToleranceRow key={tolerance.id} tolerance={tolerance} />
          ))}
        </ListCard>
      )}
      <Button
        variant="secondary"
        icon={PlusIcon}
        label="Add an ingredient"
        onPress={() => router.push('/profile/tolerance')}
      />
    </Section>
  );
}

function ToleranceRow({ tolerance }: { tolerance: Tolerance }): ReactElement {
  const currentDate = useCurrentDate();
  const { icon, color, tint } = VERDICTS[tolerance.status === 'reacts' ? 'avoid' : 'safe'];
  return (
    <ListRow
      title={findIngredient(tolerance.id)?.name ?? tolerance.id}
      subtitle={[formatDay(parseISO(tolerance.observedOn), currentDate), tolerance.note]
        .filter(Boolean)
        .join(' · ')}
      status={
        <Badge
          label={tolerance.status === 'reacts' ? 'I react' : 'Tolerated'}
          icon={icon}
          color={color}
          tint={tint}
        />
      }
      onPress={() => router.push({ pathname: '/profile/tolerance', params: { ingredientKey: tolerance.id } })}
    />
  );
}
