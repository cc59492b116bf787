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
  {
    ...SPECIES,
    key: 'lamb',
    phrases: 'lamb, mutton, sheep, ewe, ovine, hogget, agneau, dagneau, cordero, lamm, agnello',
  },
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
      chuck roast, ground chuck, ground round, pot roast, tri tip, eye round, eye of round, top round, bottom round, round roast, round tip, new york strip, flank, rump, silverside, topside, picanha, kalbi, charolais, charolaise, hereford, entrecote, vacuno, bovino, rundvet, carpaccio, whopper, big mac, london broil, carne asada, barbacoa, birria, bulgogi, galbi, bresaola, biltong
      cheesesteak, steakburger, beefburger, au jus, demi glace, osso buco, bovril, beefy
      boeuf, ternera, carne de res, rindfleisch, manzo, rundvlees, veau`,
  },
  {
    role: 'ingredient',
    key: 'pork',
    acceptedQualifiers: ['meat-free'],
    phrases: `gammon, prosciutto, pancetta, guanciale, speck, serrano ham, pork rind, pigskin, cotechino, lap cheong, tasso, lechon, cochinita, cracklin, iberico, berkshire, streaky, rasher, kassler, chashu, tonkotsu, tonkatsu, lardon, lardo, capicola, capocollo, coppa, carnitas, chicharron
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
      'tripe, sweetbread, offal, bone marrow, black pudding, blood sausage, haggis, white pudding, morcilla, castoreum, velvet antler, head cheese, headcheese, glandular, menudo, rocky mountain oyster',
  },
  {
    role: 'compound',
    replacedBy: 'protein',
    key: 'pork',
    acceptedQualifiers: ['meat-free', 'meat-substitute'],
    phrases:
      'bacon, ham, pepperoni, salami, salame, mortadella, soppressata, sopressata, chorizo, nduja, andouille, linguica',
  },
  {
    role: 'compound',
    replacedBy: 'protein',
    key: 'beef',
    acceptedQualifiers: ['meat-free', 'meat-substitute'],
    phrases: 'hamburger, cheeseburger, pastrami',
  },
  {
    role: 'compound',
    replacedBy: 'recipe',
    key: 'beef',
    acceptedQualifiers: ['meat-free', 'meat-substitute'],
    phrases: 'bolognese, stroganoff, sloppy joe, reuben',
  },
  {
    role: 'compound',
    replacedBy: 'protein',
    key: 'unstated-meat',
    acceptedQualifiers: ['mammal', 'poultry', 'meat-free', 'meat-substitute'],
    phrases: `sausage, burger, meatball, meatloaf, meat ball, meat loaf, hot dog, hotdog, corn dog, corndog, chili dog, frank, frankfurter, wiener
      bratwurst, brat, kielbasa, knockwurst, liverwurst, braunschweiger, bologna, jerky, cold cut, charcuterie, gyro, kebab, kabob
      doner, shawarma, schnitzel, con carne, mincemeat, mince, chipolata, banger, saveloy, wurst, boudin, merguez, kofta, cevapi, terrine, rillettes, luncheon, lunchmeat, meaty, salisbury, corned, ragu`,
  },
  {
    role: 'compound',
    key: 'unstated-meat',
    replacedBy: 'recipe',
    acceptedQualifiers: ['mammal', 'poultry', 'meat-free'],
    phrases: 'gravy, jus, chili with beans, bowl of chili, pho',
  },
  {
    role: 'derivative',
    key: 'unstated-meat',
    replacedBy: 'protein',
    acceptedQualifiers: ['mammal', 'poultry', 'seafood', 'meat-free'],
    phrases: `meat, rib, rib meat, with rib meat, and rib meat, with portion of rib meat, loin, tenderloin, shank, shoulder, belly, liver, kidney, tongue, brain, intestine
      stomach, blood, plasma, bone, marrow, cartilage, dripping, cutlet, hock, trotter, gland, spleen, lung, thymus, pancreas, adrenal, bile, tendon, gizzard, giblet, neck, cheek, snout, hide, trimmings`,
  },
  {
    role: 'derivative',
    key: 'unstated-meat',
    replacedBy: 'recipe',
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
    acceptedQualifiers: ['mammal', 'vegetable', 'crop'],
    phrases: 'casing, natural casing, collagen casing, sausage casing, sausage skin, collagen film, boyau',
  },
];
