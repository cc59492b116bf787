import type { WordClass } from './types.ts';

const PLANT_PRODUCT = { role: 'ingredient', key: 'plant' } as const;

export const PLANT_PRODUCT_CLASSES: WordClass[] = [
  // Sugars and sweeteners
  {
    ...PLANT_PRODUCT,
    phrases: `
      agave, allulose, cane, cyclodextrin, demerara, dextrin, dextrine, dextrose, erythritol, fructose,
      glucose, inositol, isomalt, isomaltulose, jaggery, maltitol, malto dextrin, maltodextrin,
      maltodextrine, maltose, mannitol, molasses, muscovado, panela, piloncillo, polydextrose, polyglycitol,
      reb, rebaudiana, rebaudioside, rebiana, ribose, saccharose, sorbitol, stevia, steviol, sucanat,
      sucrose, sugar, sugarcane, syrup, thaumatin, treacle, trehalose, truvia, turbinado, xylitol, xylose`,
  },
  // Flours, starches and fibers
  {
    ...PLANT_PRODUCT,
    phrases: `
      bran, carboxymethylcellulose, cellulose, cmc, cornflour, cornmeal, cornstarch, distarch, farina,
      fiber, fibre, flaxmeal, flour, fructan, fructo oligosaccharide, fructooligosaccharide, germ, glucan,
      graham, grits, groats, hpmc, hypromellose, inulin, isomalto oligosaccharide, isomaltooligosaccharide,
      levain, masa, masa harina, matzo, matzoh, methylcellulose, oatbran, oatmeal, oligofructose, polenta,
      popcorn, sago, semolina, sourdough culture, sourdough starter, starch, tapioca, wheatflour, wheatgerm,
      wholemeal`,
  },
  // Plain pasta, made of grain, water and at most egg
  {
    ...PLANT_PRODUCT,
    phrases: `
      angel hair, bucatini, capellini, cavatappi, couscous, ditalini, farfalle, fettuccine, fettuccini,
      fusilli, gemelli, lasagna noodle, linguine, linguini, macaroni, noodle, orecchiette, orzo,
      pappardelle, pasta, penne, rice paper, rigatoni, rotini, soba, spaghetti, tagliatelle, udon,
      vermicelli, ziti`,
  },
  // Gums, waxes, colors and extracts
  {
    ...PLANT_PRODUCT,
    phrases: `
      acacia, agar, algin, alginate, alginic, annato, annatto, anthocyanin, arabic, astaxanthin,
      betacarotene, betanin, bromelain, caffeine, candelilla, caramel (color), caramel (colour),
      caramel (for color), caramel malt, carnauba, carotene, carotenoid, catechin, celery extract,
      celery juice, celery powder, chlorophyll, chlorophyllin, chocolate extract, chocolate liquor,
      chocolate mass, chocolate processed with alkali, cocoa liquor, cultured celery, curcumin,
      ethylcellulose, ficin, glycerol ester of wood rosin, glyceryl abietate, guar, gum,
      hydroxyethylcellulose, karaya, lecithin, lecithine, locust, lutein, lycopene, mct,
      medium chain triglycerides, menthol, oleoresin, palmolein, papain, pectin, phytosterol, pit,
      plant sterol, polyphenol, quercetin, quinine, resveratrol, rosin, tara, theanine, tragacanth,
      unsweetened chocolate,
      {caramel|carmel} {color|colour|coloring|colouring|colored},
      {color|colour|coloring|colored with|plain|ammonia} caramel`,
  },
  // Vinegars and drinks
  {
    ...PLANT_PRODUCT,
    phrases: `
      alcohol, ale, amaretto, balsamic, beer, bourbon, brandy, burgundy, cabernet, chablis, champagne,
      chardonnay, chianti, cider, cognac, cola, ethanol, gin, grape must, kirsch, kombucha, lager, lemonade,
      limeade, madeira, marsala, merlot, mirin, pinot, pinot grigio, pinot noir, porter, prosecco, riesling,
      root beer, rum, sake, sauterne, sauvignon, sherry, tequila, triple sec, vermouth, vinegar, vodka,
      whiskey, whisky, wine, zinfandel`,
  },
  // Condiments that are made of plants by definition
  {
    ...PLANT_PRODUCT,
    phrases: `
      acini di pepe, amontillado, applesauce, aquafaba, aquaresin, barolo, bean speck, beancurd, betalain,
      bixin, bread flour, butter (cocoa), butterbean, cacao fat, cake flour, calcium alginate, calvados,
      candy sugar, caramel e150, caramel sugar syrup, catsup, cereal grass, chili sauce, chilli sauce,
      chocolate (processed with alkali), cocoa fat, coconut aminos, conchiglie, cookie flour, corn cereal,
      cornfiber, cornsyrup, cream (coconut), curacao, dessert wine, dijon, fos, fruit cocktail, gochujang,
      grenadine, harissa, hfcs, hoisin, icing sugar, ketchup, kraut, levulose, lignan, liquid aminos,
      macaroon coconut, mafalda, malbec, maltooligosaccharide, marmalade, marzipan, masala chai, mezcal,
      milk (almond), milk (coconut), milk (soy), miso, nata de coco, natto, nonpareil caper, norbixin,
      oat cereal, oligodextrin, ouzo, passata, pastry flour, pickle, pico de gallo, pizza flour,
      plantago ovata, redbeet, relish, reposado, rice cereal, risotto rice, rotelle, salad oil, salsa,
      sambal, sangria, sauerkraut, shoyu, sodium alginate, soy meat, soya meat, soysauce, spaghettini,
      sriracha, stanol, swiss water, tahina, tahini, tamari, tocotrienol, tubetti, vanilla speck,
      wheat cereal, wheat meat,
      {coconut|banana|apple|garlic|wood|oak|pickle} chips,
      {mushroom|carrot|celery|onion|kombu|seaweed|corn|bean} {broth|stock},
      {chickpea|kelp} {broth|stock},
      {soy|soya|tamari|shoyu|tomato|hot|pepper|tabasco|sriracha|hoisin} sauce,
      {apple|cranberry} sauce`,
  },
  // Plant foods whose names hold a dairy or meat word
  {
    ...PLANT_PRODUCT,
    phrases: `
      almondmilk, bean curd, beef tomato, beefsteak leaf, beefsteak plant, beefsteak tomato, blood orange,
      blood peach, butter bean, butter leaf, butter lettuce, butter lima, butter nut squash, butter pea,
      butter squash, buttercrunch lettuce, butterhead, cashewmilk, celery rib, coco butter, cocoabutter,
      coconut cream, coconut creme, coconut meat, coconutmilk, cow pea, crab apple, cream of coconut,
      cream of rice, cream of tartar, cream of tarter, cream of wheat, cream sherry, cream soda,
      cream style corn, cream tartar, creamed coconut, creamer potato, custard apple, flaxmilk,
      hearts of palm, hemp heart, hempmilk, horny goat weed, horse chestnut, horse gram, horse radish,
      kefir water, kidney bean, kidney red, lambs lettuce, lambs quarter, mango butter, marshmallow root,
      milk thistle, nut meat, nutmilk, oatmilk, peanutbutter, pecan meat, pigeon pea, pumpkin butter,
      red kidney, ribs celery, ribs of celery, ricemilk, romano bean, rye chop, seed butter, seedbutter,
      sheep sorrel, soy curd, soy nut butter, soy protein curd, soybean curd, soymilk, soynut butter,
      sugar snap, sunbutter, sunflower meat, tahini butter, vegetable marrow, walnut meat, water kefir,
      wheat chop, white kidney,
      {almond|cashew|coconut|oat|rice|soy|soya|soybean|hemp|flax|pea} milk,
      {macadamia|hazelnut|walnut|nut|plant|quinoa|tigernut} milk,
      {almond|avocado|cashew|chestnut|jackfruit} meat,
      kidney and {black beans|navy beans|pinto beans|white beans},
      {almond|apple|cacao|cashew|cocoa|coconut|hazelnut|macadamia|nut} butter,
      {brazil nut|chia|cupuacu|hemp|palm|peanut|pecan|pistachio|sal|soya} butter,
      {sesame|shea|soy|sunflower|sunflower seed|pumpkin seed|sesame seed} butter,
      {walnut|illipe|kokum} butter`,
  },
];
