import type { Media } from '@alpha-gal/api';
import { clamp } from 'es-toolkit';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../services/index.ts';
import { Button, createThemedStyles, radii, spacing, Text } from '../../../ui/index.ts';
import { InlineVideo } from './inline-video.tsx';

/** A taller frame would fill the screen, and a wider one would not fit the video's controls. */
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;

export function PostMedia({ media, isOnScreen }: { media: Media; isOnScreen: boolean }): ReactElement {
  const { http } = useServices();
  return <MediaView {...media} uri={http.getUri({ url: media.url })} isOnScreen={isOnScreen} />;
}

type MediaViewProps = Pick<Media, 'kind' | 'width' | 'height'> & { uri: string; isOnScreen: boolean };

export function MediaView({ kind, uri, width, height, isOnScreen }: MediaViewProps): ReactElement {
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = (): void => setHasFailed(true);
  // Android's picker can report a video's size as 0.
  const aspectRatio = clamp(width / height || MAX_ASPECT_RATIO, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);

  if (hasFailed) {
    return (
      <View style={[styles.frame, styles.failure, { aspectRatio }]}>
        <Text color="secondaryText" isCentered>
          This {kind} couldn’t load.
        </Text>
        <Button label="Load again" variant="plain" onPress={() => setHasFailed(false)} />
      </View>
    );
  }
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {kind === 'video' ? (
        <InlineVideo uri={uri} isOnScreen={isOnScreen} onError={handleError} />
      ) : (
        <Image
          source={{ uri }}
          accessibilityLabel="Photo"
          contentFit="contain"
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: radii.tile, backgroundColor: colors.tile },
  failure: { justifyContent: 'center', padding: spacing.lg },
}));
