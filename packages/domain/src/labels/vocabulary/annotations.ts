import type { Annotation } from './types.ts';

export const ANNOTATIONS: Annotation[] = [
  {
    qualifiers: ['vegetable'],
    phrases:
      'vegetable, veggie, plant, palm, soy, soya, soybean, coconut, sunflower, canola, rapeseed, cottonseed, corn, cellulose',
  },
  { qualifiers: ['meat-substitute'], phrases: 'veggie, soy, soya, tofu, tempeh, seitan' },
  { qualifiers: ['dairy-animal'], phrases: 'cow, goat, sheep, ewe' },
  { isProtein: true, phrases: 'soy, soya, tofu, tempeh, seitan, gluten, pea, mycoprotein, vegetable' },
  {
    isAllergen: true,
    phrases: `milk, dairy, lactose, cows milk, egg, wheat, gluten, soy, soya, soybean, peanut, nut, tree nut, almond, cashew
      walnut, pecan, hazelnut, filbert, pistachio, macadamia, brazil nut, pine nut, chestnut, coconut, sesame, seed, mustard
      celery, lupin, fish, shellfish, crustacean, mollusc, mollusk, shrimp, crab, lobster, anchovy, seafood, sulfite
      sulphite, sulphur dioxide, sulfur dioxide, barley, rye, oat, spelt, cereal, pit`,
  },
  {
    curing: 'introduction',
    phrases:
      'cured, cure, uncured, rubbed, solution, injected, basted, marinated, brined, coated with, prepared, seasoned',
  },
  {
    curing: 'agent',
    phrases: 'nitrite, nitrate, e249, e250, e251, e252, cultured celery, curing salt',
  },
  { curing: 'brine-additive', phrases: 'celery powder, celery juice powder, celery extract' },
];
