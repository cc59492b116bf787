import type { Annotation } from './types.ts';

export const ANNOTATIONS: Annotation[] = [
  { qualifiers: ['vegetable'], phrases: 'plant, veg, vegetable, veggie' },
  {
    qualifiers: ['crop'],
    phrases: `
      alginate, calcium alginate, canola, cellulose, coconut, corn, cottonseed, illipe, olive, palm, pea,
      peanut, rapeseed, rice, safflower, seaweed, shea, sodium alginate, soy, soya, soybean, sunflower,
      wheat`,
  },
  { isUpperBound: true, phrases: 'less of, less than, no more than, not more than, or less' },
  { isDenial: true, phrases: 'non, not' },
  { qualifiers: ['meat-substitute'], phrases: 'seitan, soy, soya, tempeh, tofu, veggie' },
  { qualifiers: ['dairy-animal'], phrases: 'cow, ewe, goat, sheep' },
  { qualifiers: ['dairy'], phrases: 'butter, casein, dairy, milk, whey' },
  {
    isProtein: true,
    phrases: `
      bean, chickpea, gluten, lentil, mushroom, mycoprotein, pea, seitan, soy, soya, soybean, tempeh, tofu,
      vegetable protein, wheat`,
  },
  {
    isAllergen: true,
    phrases: `
      almond, anchovy, barley, brazil, brazil nut, buckwheat, cashew, celery, cereal,
      cereals containing gluten, cherry, chestnut, clam, coconut, corn, cows milk, crab, crustacean, dairy,
      date, egg, filbert, fish, fruit, gelatin, gluten, grain, groundnut, hazelnut, kamut, kiwi, lactose,
      lobster, lupin, lupine, macadamia, milk, mollusc, mollusk, mustard, nut, oat, olive, oyster, pea,
      peanut, pecan, pine nut, pinenut, pistachio, pit, poppy, prawn, rye, seafood, seed, sesame, shellfish,
      shrimp, soy, soya, soyabean, soybean, spelt, squid, sulfite, sulfur dioxide, sulphite,
      sulphur dioxide, sunflower, tree nut, treenut, triticale, walnut, wheat`,
  },
  {
    isAllergenPair: true,
    phrases: '{almond|cashew|coconut|hazelnut|nut|oat|soy|soya|soybean|walnut} milk',
  },
  // In the sub-list of a color, of chocolate and of beans, these words have a narrower meaning.
  { plantParents: ['color', 'colour', 'coloring', 'colouring'], phrases: 'caramel' },
  { plantParents: ['chocolate'], phrases: 'chocolate' },
  { plantParents: ['bean'], phrases: 'kidney' },
  {
    curing: 'introduction',
    phrases: `
      basted, brine ingredients, brined, coated with, cure, cured, enhanced, glaze ingredients, glazed with,
      injected, marinade ingredients, marinated, prepared with, rub ingredients, rubbed, seasoned with,
      seasoning ingredients, smoked over, smoked with, solution, tenderized with, uncured`,
  },
  { curing: 'preparation', phrases: 'brine, glaze, marinade, rub, seasoning' },
  {
    curing: 'agent',
    phrases: `
      cultured celery, curing salt, e249, e250, e251, e252, nitrite, potassium nitrate, saltpeter,
      sodium nitrate`,
  },
  {
    curing: 'additive',
    phrases: `
      celery extract, celery juice, celery powder, diacetate, erythorbate, gallate, potassium lactate,
      sodium lactate, sodium phosphate`,
  },
  {
    curing: 'seasoning',
    phrases: `
      acerola, beet, cayenne, celery, chard, cherry, chili, citrus, corn, fruit, garlic, lemon, onion,
      pepper, potato, vegetable, yeast`,
  },
];
