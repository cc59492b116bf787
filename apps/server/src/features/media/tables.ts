import type { Media } from '@alpha-gal/api';

export type MediaRow = Omit<Media, 'url'> & { ownerId: string; byteCount: number; createdAt: Date };

export type MediaTables = { media: MediaRow };
