import { combineWords } from './combine-words.ts';
import type { WordClass } from './types.ts';

const PLANT_PRODUCT = { role: 'ingredient', key: 'plant' } as const;

export const PLANT_PRODUCT_CLASSES: WordClass[] = [
  // Sugars and sweeteners
  {
    ...PLANT_PRODUCT,
    phrases: `sugar, sugarcane, cane, syrup, molasses, treacle, agave, demerara, jaggery, muscovado, panela, piloncillo, sucanat, turbinado, dextrose, glucose,
      fructose, sucrose, saccharose, maltose, allulose, trehalose, isomaltulose, xylose, ribose, maltodextrin, maltodextrine, malto dextrin, dextrin, dextrine, cyclodextrin, polydextrose,
      stevia, steviol, rebaudioside, rebaudiana, rebiana, reb, truvia, thaumatin, erythritol, isomalt, maltitol, mannitol, polyglycitol, sorbitol, xylitol, inositol`,
  },
  // Flours, starches and fibers
  {
    ...PLANT_PRODUCT,
    phrases: `flour, starch, distarch, cornstarch, cornmeal, cornflour, wheatflour, wholemeal, semolina, farina, masa, masa harina, polenta, grits, groats, bran, oatbran, germ,
      wheatgerm, graham, oatmeal, flaxmeal, popcorn, tapioca, sago, matzo, matzoh, sourdough starter, sourdough culture, levain, cellulose, methylcellulose, carboxymethylcellulose,
      hypromellose, cmc, hpmc, inulin, fiber, fibre, oligofructose, fructan, fructooligosaccharide, fructo oligosaccharide, isomaltooligosaccharide, isomalto oligosaccharide, glucan`,
  },
  // Plain pasta, made of grain, water and at most egg
  {
    ...PLANT_PRODUCT,
    phrases: `pasta, noodle, couscous, ditalini, farfalle, fettuccine, fettuccini, fusilli, linguine, macaroni, orzo, penne, rigatoni, rotini, soba, spaghetti, tagliatelle,
      udon, vermicelli, ziti, capellini, angel hair, bucatini, cavatappi, gemelli, orecchiette, pappardelle, linguini, lasagna noodle, rice paper`,
  },
  // Gums, waxes, colors and extracts
  {
    ...PLANT_PRODUCT,
    phrases: `gum, acacia, agar, algin, alginate, alginic, arabic, guar, karaya, locust, tara, tragacanth, pectin, lecithin, lecithine, rosin, glycerol ester of wood rosin, carnauba, candelilla,
      palmolein, annatto, annato, anthocyanin, astaxanthin, betanin, carotene, betacarotene, carotenoid, chlorophyll, chlorophyllin, curcumin, lutein, lycopene, oleoresin,
      caffeine, quinine, menthol, theanine, catechin, polyphenol, quercetin, resveratrol, phytosterol, plant sterol, bromelain, papain, ficin, pit, mct, medium chain triglycerides,
      chocolate liquor, cocoa liquor, unsweetened chocolate, chocolate extract, cultured celery, celery powder, celery juice, chocolate processed with alkali, chocolate mass, caramel (color), caramel (colour), caramel (for color), caramel malt, glyceryl abietate, hydroxyethylcellulose, ethylcellulose, celery extract,
      ${combineWords('caramel, carmel', 'color, colour, coloring, colouring, colored')}
      ${combineWords('color, colour, coloring, colored with, plain, ammonia', 'caramel')}`,
  },
  // Vinegars and drinks
  {
    ...PLANT_PRODUCT,
    phrases: `vinegar, balsamic, grape must, alcohol, ethanol, ale, amaretto, beer, bourbon, brandy, burgundy, cabernet, chablis, champagne, chardonnay, chianti, cider, cognac,
      gin, kirsch, kombucha, lager, lemonade, limeade, madeira, marsala, merlot, mirin, pinot, pinot noir, pinot grigio, porter, prosecco, riesling, rum, sake, sauterne, sauvignon, sherry,
      tequila, triple sec, vermouth, vodka, whiskey, whisky, wine, zinfandel, cola, root beer`,
  },
  // Condiments that are made of plants by definition
  {
    ...PLANT_PRODUCT,
    phrases: `catsup, ketchup, dijon, gochujang, harissa, hoisin, miso, natto, shoyu, sriracha, tamari, tahini, tahina, salsa, pico de gallo, passata, pickle, relish, sauerkraut,
      applesauce, marmalade, marzipan, coconut aminos, liquid aminos, icing sugar, candy sugar, cookie flour, salad oil, bean speck, vanilla speck, fruit cocktail, chili sauce, chilli sauce, nonpareil caper, swiss water,
      ${combineWords('coconut, banana, apple, garlic, wood, oak, pickle', 'chips')}
      ${combineWords('mushroom, carrot, celery, onion, kombu, seaweed, corn, bean, chickpea', 'broth, stock')}
      aquafaba, sodium alginate, calcium alginate, norbixin, bixin, lignan, beancurd, butterbean, mafalda, soy meat, soya meat, wheat meat, plantago ovata, cornfiber, redbeet, milk (coconut), milk (soy), milk (almond), butter (cocoa), cream (coconut), dessert wine, nata de coco, kraut, sambal, soysauce, cornsyrup, hfcs, maltooligosaccharide, oligodextrin, fos, levulose, betalain, tocotrienol, aquaresin, stanol, amontillado, malbec, barolo, curacao, grenadine, mezcal, reposado, ouzo, calvados, sangria, chocolate (processed with alkali), caramel sugar syrup, caramel e150, corn cereal, rice cereal, oat cereal, wheat cereal, cereal grass, risotto rice, masala chai, macaroon coconut, tubetti, acini di pepe, spaghettini, rotelle, conchiglie, bread flour, cake flour, pastry flour, pizza flour,
      ${combineWords('soy, soya, tamari, shoyu, tomato, hot, pepper, tabasco, sriracha, hoisin, apple, cranberry', 'sauce')}`,
  },
  // Plant foods whose names hold a dairy or meat word
  {
    ...PLANT_PRODUCT,
    phrases: `${combineWords('almond, cashew, coconut, oat, rice, soy, soya, soybean, hemp, flax, pea, macadamia, hazelnut, walnut, nut, plant', 'milk')}
      ${combineWords('almond, apple, cacao, cashew, cocoa, coconut, hazelnut, macadamia, nut, peanut, pecan, pistachio', 'butter')}
      ${combineWords('sesame, shea, soy, sunflower, sunflower seed, pumpkin seed, sesame seed, walnut, illipe, kokum', 'butter')}
      almondmilk, cashewmilk, coconutmilk, flaxmilk, hempmilk, nutmilk, oatmilk, ricemilk, soymilk, cocoabutter, peanutbutter, milk thistle,
      coconut cream, cream of coconut, creamed coconut, cream of tartar, cream tartar, cream of wheat, cream of rice, cream sherry,
      soynut butter, soy nut butter, sunbutter, seed butter, tahini butter, mango butter, pumpkin butter, sunflower meat, butter pea, butter lima, butter leaf, coco butter, cream of tarter, kidney red, cream soda, water kefir, hemp heart, butter bean, butter lettuce, butterhead, buttercrunch lettuce, butter squash, bean curd, soybean curd, soy curd, custard apple,
      coconut meat, nut meat, walnut meat, pecan meat, kidney bean, red kidney, white kidney, blood orange, beefsteak tomato, beef tomato, lambs lettuce, hearts of palm,
      celery rib, ribs celery, ribs of celery, pigeon pea, horse radish, horse gram, vegetable marrow, crab apple, marshmallow root, sugar snap`,
  },
];
