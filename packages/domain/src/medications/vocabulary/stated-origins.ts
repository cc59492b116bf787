import type { TermTable } from './term-list.ts';

const NON_MAMMAL_ANIMALS = `
  chicken, cod, duck, emu, fish, fish skin, jellyfish, marine, piscine, poultry, salmon, shark, tilapia, turkey`;

const OIL_PLANTS = `
  canola, coco, coconut, corn, cottonseed, olive, palm, palm kernel, plant, rapeseed, soy, soybean,
  sunflower, vegetable, vegetal`;

/**
 * For a trigger of unstated origin, the words that state a non-mammal one: "fish gelatin",
 * "glycerin (vegetable)". The lists are short because most plant words beside a trigger name a second
 * part of the molecule, as in "sucrose stearate".
 */
export const STATED_ORIGINS: TermTable = {
  gelatin: `${NON_MAMMAL_ANIMALS}, human`,
  'animal-extract': `${NON_MAMMAL_ANIMALS}, egg, snail`,
  dairy: `almond, coconut, oat, rice, soy, soybean`,
  stearate: OIL_PLANTS,
  'oleic-acid': OIL_PLANTS,
  glycerin: OIL_PLANTS,
  glycerides: `${OIL_PLANTS}, egg, fish`,
  'amino-acid': `corn, jojoba, oat, rice, silk, soy, wheat`,
  enzymes: `aspergillus, fungal, microbial, papaya, pineapple`,
};
