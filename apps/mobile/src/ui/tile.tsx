import { Image } from 'expo-image';
import type { Icon } from 'phosphor-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from './colors.ts';
import { useColors } from './theme.ts';
import { radii } from './tokens.ts';

const TILE_SIZE = 48;

/** An image imported from `@lobehub/fluent-emoji-3d/assets/<code point>.webp`. */
export type EmojiSource = number;

export function Emoji({ source, size }: { source: EmojiSource; size: number }): ReactElement {
  return (
    <Image source={source} accessibilityLabel="" accessible={false} style={{ width: size, height: size }} />
  );
}

export function EmojiTile({ source }: { source: EmojiSource }): ReactElement {
  return (
    <Tile tint="tile">
      <Emoji source={source} size={32} />
    </Tile>
  );
}

type IconTileProps = { icon: Icon; color?: ColorName; tint?: ColorName };

export function IconTile({
  icon: TileIcon,
  color = 'brand',
  tint = 'brandTint',
}: IconTileProps): ReactElement {
  const colors = useColors();
  return (
    <Tile tint={tint}>
      <TileIcon size={24} color={colors[color]} duotoneColor={colors[color]} weight="duotone" />
    </Tile>
  );
}

function Tile({ tint, children }: { tint: ColorName; children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View
      style={{
        width: TILE_SIZE,
        height: TILE_SIZE,
        borderRadius: radii.tile,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[tint],
      }}
    >
      {children}
    </View>
  );
}
