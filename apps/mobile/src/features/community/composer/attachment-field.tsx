import { BYTES_PER_MEGABYTE, MAX_VIDEO_MEGABYTES } from '@alpha-gal/api';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../../services/index.ts';
import { Button, Column, FilterChip, Footnote, Notice, Row } from '../../../ui/index.ts';
import { MEDIA_TOO_LARGE_MESSAGE } from '../describe-error.ts';
import { MediaView } from '../post/media-view.tsx';
import type { Attachment } from './drafts.ts';

type AttachmentFieldProps = {
  value: Attachment | null;
  allowsVideo: boolean;
  onChange: (attachment: Attachment | null) => void;
};

export function AttachmentField({ value, allowsVideo, onChange }: AttachmentFieldProps): ReactElement {
  const { camera, mediaPicker } = useServices();
  const [error, setError] = useState<string | null>(null);

  async function pickPhoto(): Promise<void> {
    const [photo] = await mediaPicker.pickPhotos(1);
    if (photo) onChange({ ...photo, kind: 'photo' });
  }

  async function takePhoto(): Promise<void> {
    if (!(await camera.requestPermission()))
      return setError(
        'The camera is off for this app. Allow it in your phone’s settings, or choose a photo.',
      );
    const photo = await mediaPicker.takePhoto();
    if (photo) onChange({ ...photo, kind: 'photo' });
  }

  async function pickVideo(): Promise<void> {
    const video = await mediaPicker.pickVideo();
    if (!video) return;
    if ((video.byteCount ?? 0) > MAX_VIDEO_MEGABYTES * BYTES_PER_MEGABYTE) setError(MEDIA_TOO_LARGE_MESSAGE);
    else onChange({ ...video, kind: 'video' });
  }

  function runPicker(pick: () => Promise<void>): void {
    setError(null);
    pick().catch(() => setError('That file couldn’t be opened. Please try another.'));
  }

  if (value) {
    return (
      <Column gap="sm">
        <MediaView {...value} isOnScreen />
        <Footnote message="Location and camera details are removed before anyone sees it." />
        <Button label={`Remove ${value.kind}`} variant="plain" onPress={() => onChange(null)} />
      </Column>
    );
  }
  return (
    <Column gap="md">
      <Row isWrapping>
        <FilterChip label="Photo" icon={ImageIcon} onPress={() => runPicker(pickPhoto)} />
        <FilterChip label="Camera" icon={CameraIcon} onPress={() => runPicker(takePhoto)} />
        {allowsVideo && (
          <FilterChip label="Video" icon={VideoCameraIcon} onPress={() => runPicker(pickVideo)} />
        )}
      </Row>
      {error && <Notice message={error} />}
    </Column>
  );
}
