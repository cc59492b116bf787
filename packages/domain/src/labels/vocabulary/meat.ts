import { combineWords } from './combine-words.ts';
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
    phrases: 'beef, bovine, cow, cattle, veal, calf, calves, ox, oxen, angus, wagyu',
  },
  { ...SPECIES, key: 'pork', phrases: 'pork, porcine, pig, swine, hog, boar, piglet' },
  { ...SPECIES, key: 'lamb', phrases: 'lamb, mutton, sheep, ewe, ovine, hogget' },
  {
    ...SPECIES,
    key: 'mammal-meat',
    phrases: `venison, deer, elk, moose, caribou, reindeer, antelope, bison, buffalo meat, ground buffalo, water buffalo, goat, chevon
      cabrito, rabbit, hare, squirrel, horse, horsemeat, equine, donkey, camel, llama, alpaca, yak, kangaroo, bear meat
      whale, seal meat, seal oil, raccoon, opossum, beaver, guinea pig, mammal, mammalian, red meat, game meat`,
  },
  {
    role: 'ingredient',
    key: 'beef',
    acceptedQualifiers: ['meat-free'],
    phrases: `steak, beefsteak, sirloin, ribeye, rib eye, brisket, oxtail, filet mignon, prime rib, short rib, t bone, porterhouse
      chuck roast, ground chuck, ground round, pot roast, tri tip, london broil, carne asada, barbacoa, birria, bulgogi, galbi, bresaola, biltong
      cheesesteak, steakburger, beefburger, au jus, demi glace, osso buco, bovril, beefy
      boeuf, ternera, carne de res, rindfleisch, manzo, rundvlees, veau`,
  },
  {
    role: 'ingredient',
    key: 'pork',
    acceptedQualifiers: ['meat-free'],
    phrases: `gammon, prosciutto, pancetta, guanciale, speck ham, lardon, lardo, capicola, capocollo, coppa, carnitas, chicharron
      chicharrones, crackling, chitterlings, chitlins, fatback, sparerib, spare rib, baby back, porchetta, al pastor, char siu, scrapple
      spam, baconator, blt, chicken bacon, turkey bacon ranch, turkey bacon club, turkey bacon avocado
      porc, cerdo, puerco, jambon, jamon, tocino, schwein, schweinefleisch, schinken, maiale, suino, varkensvlees`,
  },
  {
    role: 'ingredient',
    key: 'mammal-fat',
    phrases: `lard, tallow, suet, oleo stock, oleo oil, saindoux, manteca de cerdo, strutto
      ${combineWords('beef, pork, bacon, lamb, mutton', 'fat, grease, dripping, shortening, tallow')}`,
  },
  {
    role: 'ingredient',
    key: 'mammal-meat',
    phrases:
      'tripe, sweetbread, offal, bone marrow, black pudding, blood sausage, haggis, head cheese, headcheese, glandular, menudo, rocky mountain oyster',
  },
  {
    role: 'meat-product',
    key: 'pork',
    acceptedQualifiers: ['meat-free', 'meat-substitute'],
    phrases:
      'bacon, ham, pepperoni, salami, salame, mortadella, soppressata, sopressata, chorizo, nduja, andouille, linguica',
  },
  {
    role: 'meat-product',
    key: 'beef',
    acceptedQualifiers: ['meat-free', 'meat-substitute'],
    phrases: 'hamburger, cheeseburger, pastrami, bolognese, stroganoff, sloppy joe, reuben',
  },
  {
    role: 'meat-product',
    key: 'unstated-meat',
    acceptedQualifiers: ['mammal', 'poultry', 'meat-free', 'meat-substitute'],
    phrases: `sausage, burger, meatball, meatloaf, meat ball, meat loaf, hot dog, hotdog, corn dog, corndog, chili dog, frank, frankfurter, wiener
      bratwurst, brat, kielbasa, knockwurst, liverwurst, braunschweiger, bologna, jerky, cold cut, charcuterie, gyro, kebab, kabob
      doner, shawarma, schnitzel, gravy, con carne, mincemeat, ragu`,
  },
  {
    role: 'derivative',
    key: 'unstated-meat',
    acceptedQualifiers: ['mammal', 'poultry', 'seafood', 'meat-free'],
    phrases: `meat, rib, rib meat, with rib meat, with portion of rib meat, loin, tenderloin, shank, shoulder, belly, liver, kidney, tongue, brain, intestine
      stomach, blood, plasma, bone, marrow, cartilage, dripping, cutlet, hock, trotter`,
  },
  {
    role: 'derivative',
    key: 'unstated-meat',
    acceptedQualifiers: ['mammal', 'poultry', 'seafood', 'vegetable'],
    phrases: 'broth, stock, bouillon, consomme',
  },
  {
    role: 'ingredient',
    key: 'unstated-meat',
    qualifiers: ['mammal'],
    phrases: 'animal, animal fat, animal shortening, viande, carne, fleisch, vlees',
  },
  {
    role: 'derivative',
    key: 'unstated-casing',
    acceptedQualifiers: ['mammal', 'vegetable'],
    phrases: 'casing, natural casing, collagen casing, sausage casing, sausage skin, collagen film, boyau',
  },
];
