/** Dishes whose own name contains "and". The watch app has the same list; both run `transcript-cases.json`. */
const COMPOUND_DISHES = [
  'bangers and mash',
  'beans and rice',
  'biscuits and gravy',
  'chicken and dumplings',
  'chicken and waffles',
  'chips and salsa',
  'cookies and cream',
  'fish and chips',
  'franks and beans',
  'half and half',
  'ham and cheese',
  'hot and sour',
  'liver and onions',
  'mac and cheese',
  'macaroni and cheese',
  'oil and vinegar',
  'peanut butter and jelly',
  'pork and beans',
  'rice and beans',
  'salt and pepper',
  'salt and vinegar',
  'shrimp and grits',
  'sour cream and onion',
  'spaghetti and meatballs',
  'surf and turf',
  'sweet and sour',
];

const MEAL_NAME = '(?:breakfast|brunch|lunch|dinner|supper|dessert|a snack)';
const LEADING_PHRASE_PATTERN = new RegExp(
  `^(?:(?:for ${MEAL_NAME}|(?:i|we)(?: just| also)? (?:had|ate|drank)|then|also|plus)(?: |$))+`,
  'i',
);
const TRAILING_PHRASE_PATTERN = new RegExp(` for ${MEAL_NAME}$`, 'i');
const LEADING_ARTICLE_PATTERN = /^(?:an?|some) /i;
// Punctuation between digits belongs to a number, and punctuation inside parentheses to a sub-list.
const CLAUSE_SEPARATOR_PATTERN = /(?:[;\n]|[,.!?](?!\d))(?![^()]*\))/;
const CONJUNCTION_PATTERN = /(?:^| )and(?: |$)(?![^()]*\))/gi;

/** Splits spoken or typed text into the items of a meal. "With" never splits, since it describes one dish. */
export function splitTranscript(transcript: string): string[] {
  return transcript
    .split(CLAUSE_SEPARATOR_PATTERN)
    .map((clause) => clause.replaceAll(/\s+/g, ' ').trim())
    .flatMap(splitAtConjunctions)
    .map(cleanItemName)
    .filter((name) => name !== '');
}

function splitAtConjunctions(clause: string): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  for (const match of clause.matchAll(CONJUNCTION_PATTERN)) {
    const endIndex = match.index + match[0].length;
    const before = clause.slice(startIndex, match.index);
    if (isCompoundDish(before, clause.slice(endIndex))) continue;
    parts.push(before);
    startIndex = endIndex;
  }
  return [...parts, clause.slice(startIndex)];
}

function isCompoundDish(before: string, after: string): boolean {
  const precedingText = ` ${before.toLowerCase()}`;
  const followingText = after.toLowerCase();
  // "Two and a half" is a quantity.
  if (followingText.startsWith('a half')) return /(?: one| two| three|\d)$/.test(precedingText);
  return COMPOUND_DISHES.some((dish) => {
    const [first = '', second = ''] = dish.split(' and ');
    return precedingText.endsWith(` ${first}`) && `${followingText} `.startsWith(`${second} `);
  });
}

function cleanItemName(text: string): string {
  const name = text
    .replace(LEADING_PHRASE_PATTERN, '')
    .replace(TRAILING_PHRASE_PATTERN, '')
    .replace(LEADING_ARTICLE_PATTERN, '');
  return name.charAt(0).toUpperCase() + name.slice(1);
}
