import type { PhraseList, WordClass } from './types.ts';

/** The numbers that the EU and the Codex Alimentarius give to additives, by reference key. */
const NUMBERS_BY_KEY: Record<string, string> = {
  plant: `
    100, 140, 141, 150, 153, 160, 161, 162, 163, 322, 392, 400, 401, 402, 403, 404, 405, 406, 410, 412, 413,
    414, 416, 417, 420, 421, 425, 440, 445, 460, 461, 462, 463, 464, 465, 466, 468, 902, 903, 953, 957, 960,
    965, 967, 968, 999, 1200, 1400, 1401, 1404, 1410, 1412, 1413, 1414, 1420, 1422, 1440, 1442, 1450, 1451`,
  mineral: `
    170, 171, 172, 173, 174, 175, 220, 221, 222, 223, 224, 226, 227, 228, 249, 250, 251, 252, 290, 338, 339,
    340, 341, 343, 450, 451, 452, 500, 501, 503, 504, 507, 508, 509, 511, 513, 514, 515, 516, 517, 524, 525,
    526, 527, 529, 530, 535, 536, 541, 551, 552, 553, 554, 938, 941, 942, 948`,
  synthetic: `
    101, 102, 104, 110, 122, 123, 124, 127, 129, 131, 132, 133, 142, 143, 151, 155, 200, 202, 203, 210, 211,
    212, 213, 218, 242, 260, 261, 262, 263, 270, 280, 281, 282, 283, 296, 297, 300, 301, 302, 304, 306, 307,
    308, 309, 310, 315, 316, 319, 320, 321, 325, 326, 327, 330, 331, 332, 333, 334, 335, 336, 337, 350, 355,
    363, 385, 444, 574, 575, 576, 577, 578, 579, 585, 620, 621, 622, 627, 631, 635, 900, 905, 950, 951, 952,
    954, 955, 961, 962, 1505, 1520`,
  microbial: '234, 235, 415, 418, 1100, 1103, 1204',
  insect: '120, 901, 904',
  poultry: '1105',
  carrageenan: '407',
  gelatin: '428, 441',
  dairy: '966',
  lanolin: '913',
  'unstated-meat': '542',
  'amino-acid': '640, 910, 920, 921',
};

/** These are made from fat, so "vegetable" can clear them. */
const FAT_DERIVED_NUMBERS_BY_KEY: Record<string, string> = {
  glycerin: '422, 1517, 1518',
  glycerides: '442, 471, 472, 473, 474, 475, 476, 477, 479',
  polysorbate: '432, 433, 434, 435, 436, 491, 492, 493, 494, 495',
  stearate: '430, 431, 470, 481, 482, 483, 570, 572',
};

export const E_NUMBER_CLASSES: WordClass[] = [
  ...Object.entries(NUMBERS_BY_KEY).map(([key, numbers]): WordClass => ({
    role: 'ingredient',
    key,
    phrases: prefixNumbers(numbers),
  })),
  ...Object.entries(FAT_DERIVED_NUMBERS_BY_KEY).map(([key, numbers]): WordClass => ({
    role: 'derivative',
    key,
    acceptedQualifiers: ['vegetable'],
    phrases: prefixNumbers(numbers),
  })),
];

function prefixNumbers(numbers: string): PhraseList {
  return `{e|ins} {${numbers.replaceAll(',', '|')}}`;
}
