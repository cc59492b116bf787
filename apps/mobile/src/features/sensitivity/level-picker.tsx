import type { SensitivityLevel } from '@alpha-gal/domain';
import pillEmoji from '@lobehub/fluent-emoji-3d/assets/1f48a.webp';
import meatEmoji from '@lobehub/fluent-emoji-3d/assets/1f969.webp';
import cheeseEmoji from '@lobehub/fluent-emoji-3d/assets/1f9c0.webp';
import saltEmoji from '@lobehub/fluent-emoji-3d/assets/1f9c2.webp';
import { type ReactElement, useState } from 'react';

import { Button, ChoiceCard, Column, type EmojiSource, Notice, PageTitle } from '../../ui/index.ts';
import { STRICTEST_LEVEL } from './records.ts';

export const LEVELS: Record<SensitivityLevel, { title: string; description: string; emoji: EmojiSource }> = {
  1: { title: 'Red meat only', description: 'Beef, pork, lard, shared fryers', emoji: meatEmoji },
  2: { title: 'Dairy and gelatin too', description: 'Milk, cheese, whey, gummies', emoji: cheeseEmoji },
  3: { title: 'Hidden additives too', description: 'Carrageenan, natural flavors', emoji: saltEmoji },
  4: { title: 'Even trace amounts', description: 'Fillers in medications, glycerin', emoji: pillEmoji },
};

type LevelPickerProps = { value: SensitivityLevel | null; onChange: (level: SensitivityLevel) => void };

export function LevelPicker({ value, onChange }: LevelPickerProps): ReactElement {
  const [isUnsure, setIsUnsure] = useState(false);

  function selectLevel(level: SensitivityLevel, isUnsureChoice: boolean): void {
    setIsUnsure(isUnsureChoice);
    onChange(level);
  }

  return (
    <Column gap="lg">
      <PageTitle
        title="What do you avoid?"
        description="Each level includes the ones before it. You can change this at any time."
      />
      <Column role="radiogroup" aria-label="Sensitivity level" gap="md">
        {([1, 2, 3, 4] as const).map((level) => (
          <ChoiceCard
            key={level}
            {...LEVELS[level]}
            overline={`Level ${level}`}
            isSelected={level === value}
            onPress={() => selectLevel(level, false)}
          />
        ))}
      </Column>
      {isUnsure ? (
        <Notice
          tone="brand"
          message="We chose level 4, the most careful one. Ask your clinician which level fits you."
        />
      ) : (
        <Button variant="plain" label="I’m not sure yet" onPress={() => selectLevel(STRICTEST_LEVEL, true)} />
      )}
    </Column>
  );
}
