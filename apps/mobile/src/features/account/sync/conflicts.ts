import { type HealthProfile, SYNCED_SCHEMAS } from '@alpha-gal/api';

import type { StoredRecord } from '../../../store/record-storage.ts';
import type { Change } from './changes.ts';

const ANAPHYLAXIS_RANKS = { no: 0, unsure: 1, yes: 2 };

/** Returns the change to store, or null to keep `local` as it is. */
export type ConflictRule = (local: Change, remote: Change, collectionName: string) => Change | null;

/** The conflict rule: the later `updatedAt` wins, and at equal times the server's copy does. */
export function keepLaterChange(local: Change, remote: Change): Change | null {
  const { updatedAt, syncState } = local.record;
  if (remote.record.updatedAt === updatedAt) return syncState === 'synced' ? null : remote;
  return remote.record.updatedAt > updatedAt ? remote : null;
}

/**
 * The rule of the first sync after signing in. Neither side has seen the other's answers, so the later one is
 * no correction of the earlier: the stricter level, anaphylaxis answer and tolerance win.
 */
export function keepStricterChange(local: Change, remote: Change, collectionName: string): Change | null {
  if (collectionName === 'health-profile') return mergeHealthProfiles(local, remote);
  if (isReactsEntry(local.record) && !isReactsEntry(remote.record))
    return createSupersedingChange(remote, local.record);
  if (isReactsEntry(remote.record) && (!isReactsEntry(local.record) || local.record.syncState === 'synced'))
    return remote;
  return keepLaterChange(local, remote);
}

export function isReactsEntry(record: StoredRecord): boolean {
  return 'status' in record && record.status === 'reacts';
}

function mergeHealthProfiles(local: Change, remote: Change): Change {
  if (local.isDeletion) return remote;
  if (remote.isDeletion) return createSupersedingChange(remote, local.record);

  const localProfile = SYNCED_SCHEMAS['health-profile'].parse(local.record).value;
  const remoteProfile = SYNCED_SCHEMAS['health-profile'].parse(remote.record).value;
  const hasStricterLevel = localProfile.sensitivityLevel > remoteProfile.sensitivityLevel;
  const hasStricterHistory =
    ANAPHYLAXIS_RANKS[localProfile.anaphylaxisHistory] > ANAPHYLAXIS_RANKS[remoteProfile.anaphylaxisHistory];
  if (!hasStricterLevel && !hasStricterHistory) return remote;

  const value: HealthProfile = {
    ...localProfile,
    sensitivityLevel: (hasStricterLevel ? localProfile : remoteProfile).sensitivityLevel,
    anaphylaxisHistory: (hasStricterHistory ? localProfile : remoteProfile).anaphylaxisHistory,
  };
  const record = { ...local.record, value };
  return createSupersedingChange(remote, record);
}

/** Stamps `record` so that it replaces `remote`. One kept from an earlier account stays out of the upload queue. */
function createSupersedingChange(remote: Change, record: StoredRecord): Change {
  const offsetMs = record.syncState === 'synced' ? 0 : 1;
  const updatedAt = new Date(Date.parse(remote.record.updatedAt) + offsetMs).toISOString();
  return { record: { ...record, updatedAt }, isDeletion: false };
}
