import type { Annotation } from './types.ts';

export const ANNOTATIONS: Annotation[] = [
  { qualifiers: ['vegetable'], phrases: 'vegetable, veggie, veg, plant' },
  {
    qualifiers: ['crop'],
    phrases: `palm, soy, soya, soybean, coconut, sunflower, safflower, canola, rapeseed, cottonseed, corn, olive, peanut, shea, illipe, pea, wheat, rice, cellulose, alginate, sodium alginate, calcium alginate, seaweed`,
  },
  { qualifiers: ['meat-substitute'], phrases: 'veggie, soy, soya, tofu, tempeh, seitan' },
  { qualifiers: ['dairy-animal'], phrases: 'cow, goat, sheep, ewe' },
  { qualifiers: ['dairy'], phrases: 'milk, dairy, whey, butter, casein' },
  {
    isProtein: true,
    phrases:
      'soy, soya, soybean, tofu, tempeh, seitan, wheat, gluten, pea, bean, chickpea, lentil, mushroom, mycoprotein',
  },
  {
    isAllergen: true,
    phrases: `milk, dairy, lactose, cows milk, gelatin, egg, wheat, gluten, soy, soya, soybean, peanut, nut, tree nut, treenut, almond, cashew,
      walnut, pecan, hazelnut, filbert, pistachio, macadamia, brazil nut, brazil, pine nut, chestnut, coconut, sesame, seed, mustard,
      celery, lupin, fish, shellfish, crustacean, mollusc, mollusk, shrimp, crab, lobster, anchovy, seafood, sulfite,
      sulphite, sulphur dioxide, sulfur dioxide, barley, rye, oat, spelt, corn, cereal, cereals containing gluten, grain, pit, groundnut, lupine, kamut, buckwheat,
 triticale, pea, sunflower, poppy, kiwi, fruit, olive, date, cherry, prawn, oyster, clam, squid, soyabean, pinenut`,
  },
  // In the sub-list of a color, of chocolate and of beans, these words have a narrower meaning.
  { plantParents: ['color', 'colour', 'coloring', 'colouring'], phrases: 'caramel' },
  { plantParents: ['chocolate'], phrases: 'chocolate' },
  { plantParents: ['bean'], phrases: 'kidney' },
  {
    curing: 'introduction',
    phrases: `cured, cure, uncured, rubbed, solution, injected, basted, marinated, brined, enhanced, coated with, prepared with, seasoned with, glazed with,
      seasoning ingredients, rub ingredients, marinade ingredients, glaze ingredients, brine ingredients`,
  },
  {
    curing: 'agent',
    phrases:
      'nitrite, sodium nitrate, potassium nitrate, saltpeter, e249, e250, e251, e252, cultured celery, curing salt',
  },
  {
    curing: 'additive',
    phrases: `celery powder, celery juice, celery extract, sodium lactate, potassium lactate, diacetate, erythorbate, sodium phosphate, gallate`,
  },
  {
    curing: 'seasoning',
    phrases:
      'garlic, onion, pepper, chili, cayenne, celery, chard, cherry, acerola, lemon, citrus, corn, potato, beet, vegetable, fruit, yeast',
  },
];
