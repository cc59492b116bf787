import { mediaSchema } from '@alpha-gal/api';
import { useEffect, useRef, useState } from 'react';

import { toRequestError, useServices } from '../../../services/index.ts';
import { useShowToast } from '../../../ui/index.ts';
import { describeError } from '../describe-error.ts';
import { useSendChangeMutation } from '../queries.ts';
import type { Attachment } from './drafts.ts';

type PublishState =
  | { status: 'idle' | 'saving' | 'published' }
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; message: string };

export type Publisher = {
  state: PublishState;
  /** Uploads `attachment`, then posts `data` with its `mediaId`. */
  publish(url: '/posts' | '/reviews', data: object, attachment?: Attachment | null): void;
  cancelUpload(): void;
};

/** `onPublished` also runs when the response arrives after the screen has closed. */
export function usePublisher(onPublished: () => void): Publisher {
  const { fileTransfer, haptics, http } = useServices();
  const [sendChange] = useSendChangeMutation();
  const showToast = useShowToast();
  const [state, setState] = useState<PublishState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController>(null);
  /** A retry does not send a file again that the server already has. */
  const uploadRef = useRef<{ uri: string; mediaId: string }>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function uploadAttachment({ uri, mimeType }: Attachment, signal: AbortSignal): Promise<string> {
    if (uploadRef.current?.uri === uri) return uploadRef.current.mediaId;
    setState({ status: 'uploading', progress: 0 });
    const response = await fileTransfer.uploadFile(http, {
      path: '/media',
      fileUri: uri,
      mimeType,
      signal,
      // A progress event can arrive after the upload has ended.
      onProgress: (progress) =>
        setState((current) => (current.status === 'uploading' ? { ...current, progress } : current)),
    });
    uploadRef.current = { uri, mediaId: mediaSchema.parse(response).id };
    return uploadRef.current.mediaId;
  }

  async function sendPost(url: string, data: object): Promise<void> {
    setState({ status: 'saving' });
    const { error } = await sendChange({ method: 'POST', url, data });
    if (error) {
      // The server removes an upload that stays unposted for an hour.
      if (error.code === 'media_not_found') uploadRef.current = null;
      return setState({ status: 'failed', message: describeError(error) });
    }
    onPublished();
    haptics.playSuccess();
    showToast({ message: 'Shared with the community' });
    setState({ status: 'published' });
  }

  async function publishDraft(url: string, data: object, attachment?: Attachment | null): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    try {
      const mediaId = attachment ? await uploadAttachment(attachment, signal) : undefined;
      await sendPost(url, { ...data, mediaId });
    } catch (cause) {
      setState(
        signal.aborted
          ? { status: 'idle' }
          : { status: 'failed', message: describeError(toRequestError(cause)) },
      );
    }
  }

  return {
    state,
    publish: (...parameters) => void publishDraft(...parameters),
    cancelUpload: () => abortControllerRef.current?.abort(),
  };
}
