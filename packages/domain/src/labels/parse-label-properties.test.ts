import * as fc from 'fast-check';

import { rateLabel } from '../../test/labels.ts';
import { type Bucket, parseLabel } from '../index.ts';

const OPTIONS = { seed: 3, numRuns: 300 };
const SEVERITY: Record<Bucket, number> = { safe: 0, unknown: 1, caution: 2, avoid: 3 };

const harmlessItem = fc.constantFrom(
  'sugar',
  'organic coconut milk',
  'cocoa butter',
  'gelatin (fish)',
  'vegetable glycerin',
  'red no. 40',
  'contains 2% or less of: salt',
  'sauce (tomatoes, oil [canola, soybean], garlic)',
  'gluten-free oats',
  'emulsifier (E322)',
);
const trigger = fc.constantFrom('lard', 'beef', 'whey', 'milk', 'gelatin', 'broth', 'carrageenan', 'E471');
const item = fc.oneof(
  harmlessItem,
  trigger,
  fc.constantFrom('seasoning', 'xqzlorp', 'sodium nitrite', 'turkey'),
);
const items = fc.array(item, { minLength: 1, maxLength: 8 });
const ending = fc.constantFrom('', '.', '. May contain milk.', '. Contains: soy.', '. Vegan.');
const label = fc.tuple(items, ending).map(([names, suffix]) => names.join(', ') + suffix);
const level = fc.constantFrom(1, 2, 3, 4);

test('adding a trigger never improves a verdict', async () => {
  await fc.assert(
    fc.property(items, ending, trigger, fc.nat(), level, (names, suffix, added, position, userLevel) => {
      const extendedNames = names.toSpliced(position % (names.length + 1), 0, added);

      const before = rateLabel(names.join(', ') + suffix, userLevel);
      const after = rateLabel(extendedNames.join(', ') + suffix, userLevel);

      expect(SEVERITY[after]).toBeGreaterThanOrEqual(SEVERITY[before]);
    }),
    OPTIONS,
  );
});

test('raising the level never improves a verdict', async () => {
  await fc.assert(
    fc.property(label, (text) => {
      const severities = ([1, 2, 3, 4] as const).map((userLevel) => SEVERITY[rateLabel(text, userLevel)]);

      expect(severities).toEqual(severities.toSorted());
    }),
    OPTIONS,
  );
});

test('letter case and spacing change nothing', async () => {
  await fc.assert(
    fc.property(
      label,
      fc.constantFrom(' ', '   ', '\t', '\u00a0'),
      fc.constantFrom(',', ' , '),
      (text, space, comma) => {
        const variant = text.toUpperCase().replaceAll(', ', comma).replaceAll(' ', space);
        const summarizeLabel = (source: string) => {
          const { ingredients, unrecognizedNames, completeness } = parseLabel(source);
          return [ingredients.map(({ key }) => key), unrecognizedNames.length, completeness];
        };

        expect(summarizeLabel(variant)).toEqual(summarizeLabel(text));
      },
    ),
    OPTIONS,
  );
});

test('an unrecognized word anywhere prevents safe', async () => {
  await fc.assert(
    fc.property(
      label,
      fc.nat(),
      fc.stringMatching(/^zq[a-z]{2,8}$/),
      level,
      (text, position, word, userLevel) => {
        const words = text.split(' ');

        const bucket = rateLabel(
          words.toSpliced(position % (words.length + 1), 0, word).join(' '),
          userLevel,
        );

        expect(bucket).not.toBe('safe');
      },
    ),
    OPTIONS,
  );
});

test('every name is the text of its range, whatever the text', async () => {
  await fc.assert(
    fc.property(fc.array(fc.oneof(item, fc.string({ unit: 'grapheme', maxLength: 4 }))), (parts) => {
      const text = parts.join(' ');
      const { ingredients, unrecognizedNames } = parseLabel(text);
      const entries = [...ingredients, ...unrecognizedNames];

      expect(entries.map(({ range }) => text.slice(range?.start, range?.end))).toEqual(
        entries.map(({ name }) => name),
      );
    }),
    OPTIONS,
  );
});
