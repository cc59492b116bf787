import { combineWords } from './combine-words.ts';
import type { WordClass } from './types.ts';

const PLANT = { role: 'ingredient', key: 'plant' } as const;
/** A plant that can be the origin of the next word, as in "pea protein" or "lemon flavor". */
const SPECIES = { ...PLANT, qualifiers: ['plant'] } satisfies Partial<WordClass>;

export const PLANT_CLASSES: WordClass[] = [
  // Fruits
  {
    ...SPECIES,
    phrases: `fruit, berry, apple, apricot, avocado, banana, blackberry, blackcurrant, blueberry, cantaloupe, cherry, citrus, coconut, cranberry, currant, date
      fig, grape, grapefruit, guava, kiwi, lemon, lime, mandarin, mango, melon, olive, orange, papaya, peach, pear, pineapple, plum, pomegranate, prune
      raisin, raspberry, strawberry, tamarind, tangerine, watermelon, elderberry, acai, acerola, goji, passionfruit, plantain, lychee, sultana`,
  },
  // Vegetables and legumes
  {
    ...SPECIES,
    phrases: `vegetable, veggie, plant, artichoke, arugula, asparagus, bean, beet, beetroot, broccoli, cabbage, carrot, cassava, cauliflower, celery, chard, chickpea
      chicory, collard, cucumber, edamame, eggplant, garbanzo, garlic, horseradish, jalapeno, kale, leek, lentil, lettuce, lupin, okra, onion, pea, pepper
      pimento, pimiento, potato, pumpkin, radish, romaine, scallion, shallot, soy, soya, soybean, spinach, squash, tomatillo, tomato, turnip, yam, zucchini
      butternut, chile, chili, chilies, chilli, chillies, chipotle, habanero, poblano, serrano, seaweed, kelp, algae`,
  },
  // Grains, nuts and seeds
  {
    ...SPECIES,
    phrases: `grain, cereal, amaranth, barley, buckwheat, corn, durum, maize, malt, millet, oat, quinoa, rice, rye, sorghum, spelt, wheat, nut, tree nut, almond, brazil nut, cashew
      chestnut, filbert, hazelnut, macadamia, peanut, pecan, pine nut, pistachio, walnut, seed, canola, chia, cottonseed, flax, flaxseed, hemp, palm, poppy, rapeseed
      safflower, sesame, shea, sunflower, cacao, cocoa, carob, coffee, tea`,
  },
  // Herbs and spices
  {
    ...SPECIES,
    phrases: `herb, spice, allspice, anise, basil, bay, caper, caraway, cardamom, cayenne, chamomile, chive, cilantro, cinnamon, clove, coriander, cumin, dill, fennel, fenugreek
      ginger, hibiscus, lemongrass, marjoram, mint, mustard, nutmeg, oregano, paprika, parsley, peppercorn, peppermint, rosemary, saffron, sage, spearmint, tarragon
      thyme, turmeric, vanilla, maple, smoke, hickory, mesquite`,
  },
  // Products of plants
  {
    ...PLANT,
    phrases: `sugar, cane, syrup, molasses, agave, stevia, dextrose, glucose, fructose, sucrose, maltose, maltodextrin, dextrin, flour, starch, cornstarch, cornmeal, cornflour
      semolina, bran, germ, gluten, graham, oatmeal, popcorn, pasta, macaroni, noodle, tapioca, vinegar, wine, cider, beer, alcohol, rum, tofu, tempeh, seitan, miso, tahini
      tamari, ketchup, salsa, pickle, relish, pit, lecithin, pectin, gum, guar, locust, acacia, agar, cellulose, inulin, fiber, fibre, annatto, carotene, carnauba, oleoresin, caffeine
      soy sauce, soya sauce, tomato sauce, hot sauce, pepper sauce, apple sauce, applesauce, chocolate liquor, unsweetened chocolate, caramel color, caramel colour, caramel coloring`,
  },
  // Plant foods whose names hold a dairy or meat word
  {
    ...PLANT,
    phrases: `${combineWords('almond, cashew, coconut, oat, rice, soy, soya, soybean, hemp, flax, pea, macadamia, hazelnut, nut, plant', 'milk')}
      ${combineWords('almond, apple, cacao, cashew, cocoa, coconut, hazelnut, macadamia, mango, nut, peanut, pecan, pistachio, pumpkin, seed, sesame, shea, soy, sunflower, walnut', 'butter')}
      almondmilk, soymilk, coconutmilk, oatmilk, cashewmilk, ricemilk, coconut cream, cream of coconut, cream of tartar, cream of wheat, butter bean, butter lettuce
      bean curd, soybean curd, coconut meat, nut meat, kidney bean, blood orange, beefsteak tomato, beef tomato, lambs lettuce, milk thistle, hearts of palm, celery rib`,
  },
  {
    role: 'ingredient',
    key: 'microbial',
    qualifiers: ['plant'],
    phrases: 'yeast, mushroom, shiitake, mycoprotein, xanthan, gellan, culture, spirulina, amylase, lactase',
  },
];
