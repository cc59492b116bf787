import type { FileTransfer } from '../../apps/mobile/src/services/file-transfer.ts';

export type FakeFileTransfer = FileTransfer;

export function createFakeFileTransfer(): FakeFileTransfer {
  return {};
}
