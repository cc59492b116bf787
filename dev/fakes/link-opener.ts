import type { LinkOpener } from '../../apps/mobile/src/services/link-opener.ts';

export type FakeLinkOpener = LinkOpener & { openedUrls: string[] };

export function createFakeLinkOpener(): FakeLinkOpener {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    openUrl: async (url) => void openedUrls.push(url),
    openAppSettings: async () => void openedUrls.push('app-settings:'),
  };
}
