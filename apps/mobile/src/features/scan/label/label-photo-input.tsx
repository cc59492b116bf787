import { clamp, sumBy } from 'es-toolkit';
import { Image } from 'expo-image';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  darkColors,
  Footnote,
  Notice,
  radii,
  Row,
  TextField,
  useTextWidth,
} from '../../../ui/index.ts';
import { type PhotoError, type PhotoSource, useLabelPhoto } from './use-label-photo.ts';

/** Points of screen width for each character of a line, margins included. */
const WIDTH_PER_CHARACTER = 14;
const MIN_LINE_COUNT = 6;
const MAX_LINE_COUNT = 80;

const ERROR_NOTICES: Record<PhotoError, { title: string; message: string }> = {
  denied: {
    title: 'Camera access is off',
    message: 'Choose a photo from your gallery, or allow the camera in Settings.',
  },
  'no-text': {
    title: 'No text in that photo',
    message: 'Hold the label flat in good light, and fill the picture with the ingredient list.',
  },
  failed: { title: 'We couldn’t read that photo', message: 'Try another one, or type the ingredients.' },
};

type LabelPhotoInputProps = {
  value: string;
  onChangeText: (text: string) => void;
  /** Called when a photo's text has been added to the value. */
  onRecognize?: () => void;
  /** Opens this source at once. */
  initialSource?: PhotoSource;
  error?: string;
};

/** Ingredient text that is typed, or read from photos and then edited. Each photo adds to the text. */
export function LabelPhotoInput({
  value,
  onChangeText,
  onRecognize,
  initialSource,
  error,
}: LabelPhotoInputProps): ReactElement {
  const {
    photo,
    pendingSource,
    error: photoError,
    readPhoto,
  } = useLabelPhoto((text) => {
    onChangeText(`${value.trim()}\n${text}`.trim());
    onRecognize?.();
  });
  const textWidth = useTextWidth();
  const openSource = useEffectEvent(readPhoto);
  useEffect(() => {
    if (initialSource) openSource(initialSource);
  }, [initialSource]);

  const getButtonProps = (
    source: PhotoSource,
  ): { onPress(): void; isBusy: boolean; isDisabled: boolean } => ({
    onPress: () => readPhoto(source),
    isBusy: pendingSource === source,
    isDisabled: pendingSource !== null,
  });

  return (
    <Column gap="lg">
      {photo && (
        <Image
          source={photo.uri}
          contentFit="contain"
          accessibilityLabel="Your photo of the label"
          style={[styles.photo, { aspectRatio: Math.max(photo.width / photo.height, 1) }]}
        />
      )}
      <Row gap="md" align="stretch">
        <Button
          label="Camera"
          icon={CameraIcon}
          variant="secondary"
          isFlexible
          {...getButtonProps('camera')}
        />
        <Button
          label="Gallery"
          icon={ImageIcon}
          variant="secondary"
          isFlexible
          {...getButtonProps('gallery')}
        />
      </Row>
      {photoError && <Notice {...ERROR_NOTICES[photoError]} />}
      <TextField
        label="Ingredients"
        placeholder="Type or paste the whole list"
        value={value}
        onChangeText={onChangeText}
        error={error}
        editable={pendingSource === null}
        multiline
        numberOfLines={estimateLineCount(value, textWidth)}
        autoCorrect={false}
        autoCapitalize="none"
      />
      <Footnote
        message={
          photo
            ? 'A photo can miss words or whole lines. Compare this text with the package, and fix it before you go on. Another photo adds to it.'
            : 'Include any “Contains” line. Photos are read on this phone, and never uploaded.'
        }
      />
    </Column>
  );
}

/** Errs high, so that no line of a text that the user must review is scrolled out of sight. */
function estimateLineCount(text: string, textWidth: number): number {
  const charactersPerLine = textWidth / WIDTH_PER_CHARACTER;
  const lineCount = sumBy(text.split('\n'), (line) => Math.ceil((line.length + 1) / charactersPerLine));
  return clamp(lineCount, MIN_LINE_COUNT, MAX_LINE_COUNT);
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radii.card, backgroundColor: darkColors.surface },
});
