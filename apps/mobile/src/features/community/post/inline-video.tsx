import { useEventListener } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, Touchable } from '../../../ui/index.ts';

/** Limits what a video that nobody plays downloads. */
const FORWARD_BUFFER_SECONDS = 4;

type InlineVideoProps = { uri: string; isOnScreen: boolean; onError: () => void };

/** Shows the first frame as its poster, plays muted after a tap, and pauses when it leaves the screen. */
export function InlineVideo({ uri, isOnScreen, onError }: InlineVideoProps): ReactElement {
  const isFocused = useIsFocused();
  const [hasStarted, setHasStarted] = useState(false);
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.muted = true;
    newPlayer.bufferOptions = { preferredForwardBufferDuration: FORWARD_BUFFER_SECONDS };
  });

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  useEffect(() => {
    if (!isOnScreen || !isFocused) player.pause();
  }, [isOnScreen, isFocused, player]);

  function startPlayback(): void {
    setHasStarted(true);
    player.play();
  }

  return (
    <>
      {/* Android's default surface ignores rounded corners. */}
      <VideoView
        player={player}
        nativeControls={hasStarted}
        contentFit="contain"
        playsInline
        surfaceType="textureView"
        style={styles.video}
      />
      {!hasStarted && (
        <Touchable
          aria-label="Play video"
          onPress={startPlayback}
          style={[StyleSheet.absoluteFill, styles.overlay]}
        >
          <View style={styles.playButton}>
            <PlayIcon size={28} color="#FFFFFF" weight="fill" />
          </View>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  overlay: { alignItems: 'center' },
  playButton: { padding: 18, borderRadius: radii.pill, backgroundColor: 'rgba(0, 0, 0, 0.6)' },
});
