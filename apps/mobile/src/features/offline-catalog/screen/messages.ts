import type { DownloadFailure } from '../download/download-snapshot.ts';

export const FAILURE_MESSAGES: Record<DownloadFailure, { title: string; message: string }> = {
  connection: { title: 'The download stopped', message: 'Check your connection, then try again.' },
  corrupt: { title: 'The download was damaged', message: 'We didn’t keep it. Please try again.' },
  storage: { title: 'Not enough space', message: 'Free up some space on this phone, then try again.' },
  'app-outdated': {
    title: 'Update the app first',
    message: 'The latest database needs a newer version of Alpha-Gal Safety.',
  },
  'server-outdated': {
    title: 'Not ready yet',
    message: 'We’re still preparing the database for this version of the app. Please try again later.',
  },
};

export function formatMegabytes(byteCount: number): string {
  const megabytes = byteCount / 1_000_000;
  return `${megabytes < 10 ? Math.max(0.1, megabytes).toFixed(1) : Math.round(megabytes)} MB`;
}

export function formatPercentage(fraction: number): string {
  return `${Math.floor(fraction * 100)}%`;
}
