import {
  createReaction,
  type LoggedExposure,
  type Meal,
  type MealItem,
  type Reaction,
} from '@alpha-gal/domain';

import type { KeyValueStorage } from '../../apps/mobile/src/services/key-value-storage.ts';
import { storeRecord } from './stored-records.ts';

export function storeMeal(
  storage: KeyValueStorage,
  date: Date,
  item: Partial<MealItem>,
  fields?: Partial<Meal>,
): void {
  storeRecord(storage, 'meals', {
    id: crypto.randomUUID(),
    eatenAt: date.toISOString(),
    method: 'text',
    items: [{ name: 'Rolled oats', bucketShown: 'unknown', ingredientKeys: [], ...item }],
    notes: '',
    symptomNote: null,
    ...fields,
  });
}

export function storeReaction(storage: KeyValueStorage, date: Date, fields?: Partial<Reaction>): void {
  storeRecord(storage, 'reactions', {
    ...createReaction(crypto.randomUUID(), date),
    symptoms: ['hives'],
    ...fields,
  });
}

export function storeExposure(storage: KeyValueStorage, date: Date, fields?: Partial<LoggedExposure>): void {
  storeRecord(storage, 'exposures', {
    id: crypto.randomUUID(),
    occurredAt: date.toISOString(),
    kind: 'medication',
    name: '',
    notes: '',
    ...fields,
  });
}
