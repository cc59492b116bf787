import type { FileTransfer } from '../services/file-transfer.ts';

export function createFileTransfer(): FileTransfer {
  return {};
}
