import { combineWords } from './combine-words.ts';
import type { WordClass } from './types.ts';

/** Animals that are not mammals, and their products. */
export const ANIMAL_CLASSES: WordClass[] = [
  {
    role: 'ingredient',
    key: 'poultry',
    qualifiers: ['poultry'],
    isProtein: true,
    phrases: `chicken, turkey, duck, goose, geese, quail, pheasant, partridge, ostrich, emu, hen, fowl, poultry, capon, squab
      ${combineWords('white meat, dark meat', 'chicken, turkey')}`,
  },
  {
    role: 'ingredient',
    key: 'poultry',
    phrases: 'egg, yolk, eggwhite, albumen, egg albumin, eggshell, lysozyme, mayonnaise, mayo, egg protein',
  },
  {
    role: 'ingredient',
    key: 'seafood',
    qualifiers: ['seafood'],
    isProtein: true,
    phrases: `fish, seafood, shellfish, crustacean, mollusc, mollusk, marine, anchovy, albacore, bass, bonito, bream, carp, catfish, cod, codfish, eel, flounder, grouper
      haddock, hake, halibut, herring, kipper, mackerel, mahi, menhaden, monkfish, perch, pike, pilchard, plaice, pollock, pollack, rockfish, salmon, sardine
      shark, skipjack, smelt, snapper, sockeye, sole, sprat, sturgeon, swai, basa, pangasius, swordfish, tilapia, trout, tuna, whitefish, whiting, yellowfin
      abalone, calamari, clam, cockle, conch, crab, crabmeat, crawfish, crayfish, cuttlefish, krill, langostino, lobster, mussel, octopus, oyster, prawn
      mullet, milkfish, lumpfish, capelin, horse mackerel, roughy, steelhead, chinook, scungilli, whelk, periwinkle, molluscan, urchin, sablefish, lingcod, barramundi, branzino, marlin, skate, pompano, croaker, arctic char, white meat tuna, light meat tuna, white meat albacore, brisling, threadfin, scad, saury, yellowtail, wahoo, tongol, hoki, turbot, walleye, coho, chum, keta, snail, escargot, cephalopod, scallop, shrimp, squid, surimi
      ${combineWords('tuna, salmon, swordfish, fish, halibut', 'steak')}`,
  },
  {
    role: 'ingredient',
    key: 'seafood',
    phrases:
      'caviar, roe, isinglass, oncorhynchus, salmo salar, litopenaeus, penaeus, vannamei, portunus, pelagicus, katsuwonus, pelamis, thunnus, oreochromis, clupea, harengus, engraulis, niloticus, callinectes, sapidus, homarus, americanus, placopecten, magellanicus, limanda, aspera, hypophthalmus, gadus, theragra, scomber, mytilus, edulis, nerka, gorbuscha, kisutch, alalunga, albacares, monodon, dosidicus gigas, chalcogramma, macrocephalus, ictalurus punctatus, hippoglossus, sardinella, sardina pilchardus, xiphias gladius, fish sauce, oyster sauce, worcestershire, worcestershire sauce, dashi',
  },
  {
    role: 'ingredient',
    key: 'insect',
    phrases:
      'honey, creamed honey, honeycomb, carminic, beeswax, bee, royal jelly, propolis, shellac, lac, carmine, cochineal, cricket, confectioners glaze, food glaze, pharmaceutical glaze, confectionary glaze, beeswax coating, resinous glaze, confectionery glaze',
  },
];
