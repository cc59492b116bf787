import type { SharedFile, SharedPdf, Sharing } from '../../apps/mobile/src/services/sharing.ts';

export type FakeSharing = Sharing & {
  canShare: boolean;
  sharedTexts: string[];
  sharedPdfs: SharedPdf[];
  sharedFiles: SharedFile[];
};

export function createFakeSharing(): FakeSharing {
  async function recordShare<Item>(items: Item[], item: Item): Promise<void> {
    if (!sharing.canShare) throw new Error('canShare is false');
    items.push(item);
  }

  const sharing: FakeSharing = {
    canShare: true,
    sharedTexts: [],
    sharedPdfs: [],
    sharedFiles: [],
    shareText: (text) => recordShare(sharing.sharedTexts, text),
    sharePdf: (pdf) => recordShare(sharing.sharedPdfs, pdf),
    shareFile: (file) => recordShare(sharing.sharedFiles, file),
  };
  return sharing;
}
