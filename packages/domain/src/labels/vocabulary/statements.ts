import { combineWords } from './combine-words.ts';
import type { WordClass } from './types.ts';

const MEAT_GROUPS = ['mammal-meat', 'gelatin'];

export const STATEMENT_CLASSES: WordClass[] = [
  {
    role: 'conjunction',
    phrases:
      'and, or, nor, with, in, on, plus, including, over, fried in, stuffed with, stuffed in, filled with, topped with, coated with, coated in, covered with, covered in, encased in, glazed with, containing, prepared with, seasoned with, breaded with, battered with, predusted with, battered and breaded with, breading set in, breading is set in, prebrowned in, prefried in, par fried in, but',
  },
  { role: 'heading', phrases: 'ingredients, ingredient list, ingredient statement' },
  {
    role: 'quantifier',
    phrases: `or less, less than, less of, not more than, no more than, one or more, at least one, any of
      the following, each of, following ingredients, other ingredients, inactive ingredients`,
  },
  {
    role: 'declaration',
    phrases: 'contains, allergens, allergen information, allergy information, allergy advice',
  },
  {
    role: 'precaution',
    phrases: `may contain, may also contain, might contain, can contain, could contain, may be present
      trace, may include, facility, a factory, same factory, equipment, shared line, same line
      production line, premises, in a plant, in a bakery, in a kitchen, in an environment, on a line, on a site, in a site, in an area, alongside
      not suitable for, unsuitable for, come in contact with, come into contact with, cross contact, cross contamination, peut contenir, puede contener
      ${combineWords('that, which, also', 'processes, handles, uses, packages, manufactures, produces')}`,
  },
  { role: 'negation-prefix', phrases: 'no, no added, without, without added, hold the' },
  {
    role: 'negation-list',
    phrases: `free from, free of, contains no, does not contain, do not contain, made without
      suitable for people with, suitable for those with`,
  },
  // These introduce the list of one part of a meat product.
  { role: 'note', phrases: combineWords('seasoning, rub, marinade, glaze, brine', 'ingredients') },
  { role: 'negation-suffix', phrases: 'free' },
  {
    role: 'package-text',
    phrases: `nutrition facts, nutrition information, nutritional information, typical values
      serving size, servings per container, amount per serving, best before, best by, best if used by, use by
      sell by, net wt, net weight, keep refrigerated, keep frozen, refrigerate after opening, store in
      questions or comments, product of
      ${combineWords('distributed, manufactured, produced, packed, imported, marketed', 'by, for')}`,
  },
  {
    role: 'note',
    qualifiers: ['vegetable', 'meat-free', 'dairy-free'],
    excludedGroups: [...MEAT_GROUPS, 'dairy'],
    phrases: 'vegan, plant based, suitable for vegans, animal free',
  },
  {
    role: 'note',
    qualifiers: ['vegetable', 'meat-free'],
    excludedGroups: MEAT_GROUPS,
    phrases: 'vegetarian, suitable for vegetarians, meatless, meat free, non meat',
  },
  {
    role: 'note',
    qualifiers: ['dairy-free'],
    excludedGroups: ['dairy'],
    phrases: `non dairy, nondairy, dairy free
      ${combineWords('dairy and', 'gluten free, soy free, egg free, nut free, wheat free')}`,
  },
  {
    role: 'generic',
    qualifiers: ['meat-free', 'dairy-free'],
    phrases: 'alternative, substitute, analog, analogue, replacer',
  },
  { role: 'note', phrases: combineWords('non, not', 'vegan, vegetarian, dairy free, plant based') },
  { role: 'note', excludedGroups: ['gelatin'], phrases: 'gelatin free, gelatine free' },
  { role: 'note', qualifiers: ['microbial'], phrases: 'non animal, microbial, fungal, bacterial' },
];
