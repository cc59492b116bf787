import type { WordClass } from './types.ts';

/** A word for the animal itself, which also states the origin of "gelatin" or "broth". */
const SPECIES = {
  role: 'ingredient',
  qualifiers: ['mammal'],
  acceptedQualifiers: ['meat-free'],
  isProtein: true,
} satisfies Partial<WordClass>;

export const MEAT_CLASSES: WordClass[] = [
  {
    ...SPECIES,
    key: 'beef',
    phrases: 'angus, beef, bovine, calf, calves, cattle, cow, ox, oxen, veal, wagyu',
  },
  { ...SPECIES, key: 'pork', phrases: 'boar, hog, pig, piglet, porcine, pork, swine' },
  {
    ...SPECIES,
    key: 'lamb',
    phrases: 'agneau, agnello, cordero, dagneau, ewe, hogget, lamb, lamm, mutton, ovine, sheep',
  },
  {
    ...SPECIES,
    key: 'mammal-meat',
    phrases: `
      alpaca, antelope, bear meat, beaver, bison, buffalo meat, cabrito, camel, caribou, chevon, deer,
      donkey, elk, equine, game meat, goat, ground buffalo, guinea pig, hare, horse, horsemeat, kangaroo,
      llama, mammal, mammalian, moose, opossum, rabbit, raccoon, red meat, reindeer, seal meat, seal oil,
      squirrel, venison, water buffalo, whale, yak`,
  },
  {
    role: 'ingredient',
    key: 'beef',
    acceptedQualifiers: ['meat-free'],
    phrases: `
      au jus, barbacoa, beefburger, beefsteak, beefy, big mac, biltong, birria, boeuf, bottom round, bovino,
      bovril, bresaola, brisket, bulgogi, carne asada, carne de res, carpaccio, charolais, charolaise,
      cheesesteak, chuck roast, demi glace, entrecote, eye of round, eye round, filet mignon, flank, galbi,
      ground chuck, ground round, hereford, kalbi, london broil, manzo, new york strip, osso buco, oxtail,
      picanha, porterhouse, pot roast, prime rib, rib eye, ribeye, rindfleisch, round roast, round tip,
      rump, rundvet, rundvlees, short rib, silverside, sirloin, steak, steakburger, t bone, ternera,
      top round, topside, tri tip, vacuno, veau, whopper`,
  },
  {
    role: 'ingredient',
    key: 'pork',
    acceptedQualifiers: ['meat-free'],
    phrases: `
      al pastor, andouillette, baby back, baconator, berkshire, blt, boston butt, capicola, capocollo,
      carnitas, cerdo, char siu, chashu, chicharron, chicharrones, chicken bacon, chitlins, chitterlings,
      cochinita, coppa, cotechino, cracklin, crackling, cretons, fatback, gammon, guanciale, iberico,
      jambon, jambonneau, jamon, kassler, lap cheong, lardo, lardon, lechon, lomo embuchado, maiale,
      pancetta, pernil, picnic roast, pigskin, porc, porchetta, pork rind, prosciutto, puerco, rasher,
      salametti, saucisson, schinken, schwein, schweinefleisch, scrapple, serrano ham, spam, spare rib,
      sparerib, speck, streaky, suino, tasso, tocino, tonkatsu, tonkotsu, turkey bacon avocado,
      turkey bacon club, turkey bacon ranch, varkensvlees`,
  },
  {
    role: 'ingredient',
    key: 'mammal-fat',
    phrases: `
      lard, manteca de cerdo, oleo oil, oleo stock, saindoux, strutto, suet, tallow,
      {beef|pork|bacon|lamb|mutton} {fat|grease|dripping|shortening|tallow}`,
  },
  {
    role: 'ingredient',
    key: 'mammal-meat',
    phrases: `
      black pudding, blood sausage, bone marrow, buffalo, castoreum, glandular, haggis, head cheese, headcheese,
      menudo, morcilla, offal, rocky mountain oyster, sweetbread, tripe, velvet antler, white pudding`,
  },
  {
    role: 'compound',
    replacedBy: 'protein',
    key: 'pork',
    acceptedQualifiers: ['meat-free', 'meat-substitute'],
    phrases: `
      andouille, bacon, chorizo, ham, linguica, mortadella, nduja, pepperoni, salame, salami, soppressata,
      sopressata`,
  },
  {
    role: 'compound',
    replacedBy: 'protein',
    key: 'beef',
    acceptedQualifiers: ['meat-free', 'meat-substitute'],
    phrases: 'cheeseburger, hamburger, pastrami',
  },
  {
    role: 'compound',
    replacedBy: 'recipe',
    key: 'beef',
    acceptedQualifiers: ['meat-free', 'meat-substitute'],
    phrases: 'bolognese, reuben, sloppy joe, stroganoff',
  },
  {
    role: 'compound',
    replacedBy: 'protein',
    key: 'unstated-meat',
    acceptedQualifiers: ['mammal', 'poultry', 'meat-free', 'meat-substitute'],
    phrases: `
      banger, bologna, boudin, brat, bratwurst, braunschweiger, burger, cevapi, charcuterie, chili dog,
      chipolata, cold cut, con carne, corn dog, corndog, corned, doner, frank, frankfurter, gyro, hot dog,
      hotdog, jerky, kabob, kebab, kielbasa, knackwurst, knockwurst, kofta, landjaeger, liverwurst,
      luncheon, lunchmeat, meat ball, meat loaf, meatball, meatloaf, meaty, merguez, mince, ragu, rillettes,
      salisbury, sausage, saveloy, schnitzel, shawarma, terrine, wiener, wurst`,
  },
  {
    role: 'compound',
    key: 'unstated-meat',
    replacedBy: 'recipe',
    acceptedQualifiers: ['mammal', 'poultry', 'meat-free'],
    phrases: 'bowl of chili, chili with beans, gravy, jus, mincemeat, pho',
  },
  {
    role: 'derivative',
    key: 'unstated-meat',
    replacedBy: 'protein',
    acceptedQualifiers: ['mammal', 'poultry', 'seafood', 'meat-free'],
    phrases: `
      adrenal, and rib meat, belly, bile, blood, bone, brain, cartilage, cheek, chop, cutlet, dripping,
      giblet, gizzard, gland, hide, hock, intestine, kidney, liver, loin, lung, marrow, meat, neck,
      pancreas, plasma, rib, rib meat, shank, shoulder, snout, spleen, stomach, tenderloin, tendon, thymus,
      tongue, trimmings, trotter, with portion of rib meat, with rib meat`,
  },
  {
    role: 'derivative',
    key: 'unstated-meat',
    replacedBy: 'recipe',
    acceptedQualifiers: ['mammal', 'poultry', 'seafood', 'vegetable'],
    phrases: 'bouillon, broth, consomme, stock',
  },
  {
    role: 'ingredient',
    key: 'unstated-meat',
    qualifiers: ['mammal'],
    phrases: 'animal, animal fat, animal shortening, carne, fleisch, viande, vlees',
  },
  {
    role: 'derivative',
    key: 'unstated-casing',
    acceptedQualifiers: ['mammal', 'vegetable', 'crop'],
    phrases: 'boyau, casing, collagen casing, collagen film, natural casing, sausage casing, sausage skin',
  },
];
