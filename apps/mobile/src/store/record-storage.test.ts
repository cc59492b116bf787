import { z } from 'zod';

import { createFakeKeyValueStorage } from '../../../../dev/fakes/key-value-storage.ts';
import { loadRecords, storedRecordSchema } from './record-storage.ts';

const NOTES = { name: 'notes', label: 'your notes', schema: storedRecordSchema.extend({ text: z.string() }) };

function serializeNote(id, fields, formatVersion = 1) {
  return JSON.stringify({ formatVersion, value: { id, updatedAt: '2027-01-10T12:00:00.000Z', ...fields } });
}

function getTexts({ recordsByCollection }) {
  return [...recordsByCollection.notes.values()].map(({ text }) => text);
}

test('each record passes through the migrations after its own format version', () => {
  const storage = createFakeKeyValueStorage({
    'notes/a': serializeNote('a', { title: 'first' }, 1),
    'notes/b': serializeNote('b', { body: 'second' }, 2),
    'notes/c': serializeNote('c', { text: 'third' }, 3),
  });
  const migrations = [
    (_name, { title, ...note }) => ({ ...note, body: title }),
    (_name, { body, ...note }) => ({ ...note, text: body }),
  ];

  expect(getTexts(loadRecords(storage, [NOTES], migrations))).toEqual(['first', 'second', 'third']);
});

describe.each([
  ['cut-off JSON', '{"formatVer'],
  ['an invalid field', serializeNote('bad', { text: 7 })],
  ['a newer format version', serializeNote('bad', { text: 'future' }, 99)],
])('a record with %s', (_description, json) => {
  function createStorage() {
    return createFakeKeyValueStorage({
      'notes/bad': json,
      'notes/good': serializeNote('good', { text: 'intact' }),
    });
  }

  test('is reported and does not take the others with it', () => {
    const loaded = loadRecords(createStorage(), [NOTES]);

    expect(getTexts(loaded)).toEqual(['intact']);
    expect(loaded.unreadableLabels).toEqual(['your notes']);
  });

  test('is set aside unchanged', () => {
    const storage = createStorage();

    loadRecords(storage, [NOTES]);

    expect(storage.getString('unreadable/notes/bad/0')).toBe(json);
    expect(storage.getString('notes/bad')).toBeUndefined();
  });

  test('stays in place when the storage is full', () => {
    const storage = createStorage();
    storage.isFull = true;

    loadRecords(storage, [NOTES]);

    expect(storage.getString('notes/bad')).toBe(json);
  });
});
