export type FileTransfer = object;
