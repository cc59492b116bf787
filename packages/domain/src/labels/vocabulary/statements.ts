import type { WordClass } from './types.ts';

const MEAT_GROUPS = ['mammal-meat', 'gelatin'];

export const STATEMENT_CLASSES: WordClass[] = [
  {
    role: 'conjunction',
    phrases: `
      and, battered and breaded with, battered with, breaded with, breading is set in, breading set in, but,
      coated in, coated with, containing, covered in, covered with, encased in, filled with, fried in,
      glazed with, in, including, nor, on, or, over, par fried in, plus, prebrowned in, predusted with,
      prefried in, prepared with, seasoned with, smoked over, smoked with, stuffed in, stuffed with,
      tenderized with, topped with, with`,
  },
  { role: 'heading', phrases: 'ingredient list, ingredient statement, ingredients' },
  {
    role: 'quantifier',
    phrases: `
      any of, at least one, each of, following ingredients, inactive ingredients, less of, less than,
      no more than, not more than, one or more, or less, other ingredients, the following`,
  },
  {
    role: 'declaration',
    phrases: 'allergen information, allergens, allergy advice, allergy information, contains',
  },
  {
    role: 'precaution',
    phrases: `
      a factory, alongside, can contain, come in contact with, come into contact with, could contain,
      cross contact, cross contamination, equipment, facility, in a bakery, in a kitchen,
      in a plant handling, in a plant processing, in a plant where, in a plant with, in a site, in an area,
      in an environment, machinery, may also contain, may be present, may contain, may include,
      might contain, not suitable for, on a line, on a site, peut contenir, premises, production line,
      puede contener, same factory, same line, shared line, trace, unsuitable for,
      {that|which|also} {processes|handles|uses|packages|manufactures|produces}`,
  },
  {
    role: 'negation-prefix',
    phrases: 'hold the, no, no added, not a source of, not derived from, not from, without, without added',
  },
  {
    role: 'negation-list',
    phrases: `
      contains no, do not contain, does not contain, free from, free of, made without,
      suitable for people with, suitable for those with`,
  },
  // These introduce the list of one part of a meat product.
  { role: 'note', phrases: '{seasoning|rub|marinade|glaze|brine} ingredients' },
  { role: 'negation-suffix', phrases: 'free' },
  {
    role: 'package-text',
    phrases: `
      amount per serving, best before, best by, best if used by, keep frozen, keep refrigerated, net weight,
      net wt, nutrition facts, nutrition information, nutritional information, product of,
      questions or comments, refrigerate after opening, sell by, serving size, servings per container,
      store in, typical values, use by,
      {distributed|manufactured|produced|packed|imported|marketed} {by|for}`,
  },
  {
    role: 'note',
    qualifiers: ['vegetable', 'meat-free', 'dairy-free'],
    excludedGroups: [...MEAT_GROUPS, 'dairy'],
    phrases: 'animal free, plant based, suitable for vegans, vegan',
  },
  {
    role: 'note',
    qualifiers: ['vegetable', 'meat-free'],
    excludedGroups: MEAT_GROUPS,
    phrases: 'meat free, meatless, non meat, suitable for vegetarians, vegetarian',
  },
  {
    role: 'note',
    qualifiers: ['dairy-free'],
    excludedGroups: ['dairy'],
    phrases: `
      dairy free, non dairy, nondairy,
      dairy and {gluten free|soy free|egg free|nut free|wheat free}`,
  },
  {
    role: 'generic',
    qualifiers: ['meat-free', 'dairy-free'],
    phrases: 'alternative, analog, analogue, replacer, substitute',
  },
  { role: 'note', phrases: '{non|not} {vegan|vegetarian|dairy free|plant based}' },
  { role: 'note', excludedGroups: ['gelatin'], phrases: 'gelatin free, gelatine free' },
  { role: 'note', qualifiers: ['microbial'], phrases: 'bacterial, fungal, microbial, non animal' },
];
