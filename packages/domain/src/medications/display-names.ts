import { capitalize, upperFirst } from 'es-toolkit';

import type { MedicationRecord } from './types.ts';

const UPPERCASE_WORDS = new Set(
  'am pm er xr xl sr dr cr la cd odt ec ds dm pe cf hp hfa iv im ii iii usp spf np cvs llc lp usa us fd peg ppg edta bht bha dl heb otc ib mmr np yf ars ny'.split(
    ' ',
  ),
);
const LOWERCASE_WORDS = new Set('and with for of in the mg mcg dba'.split(' '));
const SPECIAL_CASE_WORDS = new Map(
  ['HCl', 'HBr', 'mL', 'EpiPen', 'Rx'].map((word) => [word.toLowerCase(), word]),
);
const WORD_PATTERN = /\p{L}[\p{L}'’]*/gu;

const COMPANY_SUFFIX_PATTERN =
  /((, ?| )(inc|llc|l\.l\.c|ltd|limited|lp|l\.p|corp|corporation|co|company|pvt|private|gmbh)\.?)+$/i;

/** Units that labels write in UCUM notation. */
const UNIT_LABELS: [RegExp, string][] = [
  [/\bug\b/g, 'mcg'],
  [/\buL\b/g, 'mcL'],
  [/\bmeq\b/g, 'mEq'],
  [/\[iU\]/g, 'IU'],
  [/\[(USP|arb)'U\]|\bU\b/g, 'units'],
  [/ \[[hk]p_(\w)\]/g, '$1'],
  [/\/d\b/g, '/day'],
  [/[[\]{}]/g, ''],
];

/** Returns a name in title case. Words that the label writes in mixed case keep it. */
export function formatName(name: string): string {
  return name
    .trim()
    .replaceAll(/\s+/g, ' ')
    .replaceAll(WORD_PATTERN, (word: string, offset: number) => {
      const lowercaseWord = word.toLowerCase();
      if (UPPERCASE_WORDS.has(lowercaseWord)) return word.toUpperCase();
      if (offset > 0 && LOWERCASE_WORDS.has(lowercaseWord)) return lowercaseWord;
      const isMixedCase = word !== lowercaseWord && word !== word.toUpperCase();
      return SPECIAL_CASE_WORDS.get(lowercaseWord) ?? (isMixedCase ? word : capitalize(word));
    });
}

export function formatLabeler(labeler: string): string {
  return formatName(
    labeler
      .trim()
      .replace(COMPANY_SUFFIX_PATTERN, '')
      .replace(/[ ,&]+$/, ''),
  );
}

/** Returns a name in sentence case, without a polymer's viscosity or weight grade. */
export function formatIngredientName(name: string): string {
  const plainName = name
    .replace(/,? unspecified( form)?$/i, '')
    .replace(/ \(\d[^()]*(mpa\.s|mw|cst)[^()]*\)$/i, '')
    .replaceAll(/\.(alpha|beta|gamma|delta)\./gi, '$1');
  return upperFirst(
    plainName
      .toLowerCase()
      .replaceAll(WORD_PATTERN, (word) =>
        word.length === 1 || UPPERCASE_WORDS.has(word) ? word.toUpperCase() : word,
      ),
  );
}

/** "TABLET, FILM COATED" gives "Film coated tablet". */
export function formatForm(form: string): string {
  const [baseForm = '', ...qualifiers] = form
    .toLowerCase()
    .replaceAll(/ ?\/ ?/g, ' ')
    .split(', ');
  if (baseForm === 'injection') return 'Injection';
  const suffixes = qualifiers.filter((qualifier) => /^for |^(spray|foam|powder|suspension)$/.test(qualifier));
  const prefixes = qualifiers.filter((qualifier) => !suffixes.includes(qualifier));
  return upperFirst([...prefixes, baseForm, ...suffixes].join(' '));
}

export function formatStrength(strength: string): string {
  return UNIT_LABELS.reduce((text, [pattern, label]) => text.replaceAll(pattern, label), strength).replaceAll(
    '; ',
    ' + ',
  );
}

/** The name, followed by the strength when the product has one or two active ingredients. */
export function formatMedicationTitle({
  name,
  strength,
}: Pick<MedicationRecord, 'name' | 'strength'>): string {
  const isStrengthShown =
    strength !== null && strength.split(';').length <= 2 && !/\d ?(mg|mcg|%)/i.test(name);
  return isStrengthShown ? `${formatName(name)} ${formatStrength(strength)}` : formatName(name);
}
