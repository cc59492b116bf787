import type { WordClass } from './types.ts';

/** Animals that are not mammals, and their products. */
export const ANIMAL_CLASSES: WordClass[] = [
  {
    role: 'ingredient',
    key: 'poultry',
    qualifiers: ['poultry'],
    isProtein: true,
    phrases: `
      capon, chicken, duck, emu, fowl, geese, goose, hen, ostrich, partridge, pheasant, poultry, quail,
      squab, turkey,
      {white meat|dark meat} {chicken|turkey}`,
  },
  {
    role: 'ingredient',
    key: 'poultry',
    phrases: 'albumen, egg, egg albumin, egg protein, eggshell, eggwhite, lysozyme, mayo, mayonnaise, yolk',
  },
  {
    role: 'ingredient',
    key: 'seafood',
    qualifiers: ['seafood'],
    isProtein: true,
    phrases: `
      abalone, albacore, anchovy, arctic char, barramundi, basa, bass, bonito, branzino, bream, brisling,
      calamari, capelin, carp, catfish, cephalopod, chinook, chum, clam, cockle, cod, codfish, coho, conch,
      crab, crabmeat, crawfish, crayfish, croaker, crustacean, cuttlefish, eel, escargot, fish, flounder,
      grouper, haddock, hake, halibut, herring, hoki, horse mackerel, keta, kipper, krill, langostino,
      light meat tuna, lingcod, lobster, lumpfish, mackerel, mahi, marine, marlin, menhaden, milkfish,
      mollusc, molluscan, mollusk, monkfish, mullet, mussel, octopus, oyster, pangasius, perch, periwinkle,
      pike, pilchard, plaice, pollack, pollock, pompano, prawn, rockfish, roughy, sablefish, salmon,
      sardine, saury, scad, scallop, scungilli, seafood, shark, shellfish, shrimp, skate, skipjack, smelt,
      snail, snapper, sockeye, sole, sprat, squid, steelhead, sturgeon, surimi, swai, swordfish, threadfin,
      tilapia, tongol, trout, tuna, turbot, urchin, wahoo, walleye, whelk, white meat albacore,
      white meat tuna, whitefish, whiting, yellowfin, yellowtail,
      {tuna|salmon|swordfish|fish|halibut} steak`,
  },
  {
    role: 'ingredient',
    key: 'seafood',
    phrases: `
      alalunga, albacares, americanus, aspera, callinectes, caviar, chalcogramma, clupea, dashi,
      dosidicus gigas, edulis, engraulis, fish oil, fish sauce, gadus, gorbuscha, harengus, hippoglossus,
      homarus, hypophthalmus, ictalurus punctatus, isinglass, katsuwonus, kisutch, krill oil, limanda,
      litopenaeus, macrocephalus, magellanicus, monodon, mytilus, nerka, niloticus, oncorhynchus,
      oreochromis, oyster sauce, pelagicus, pelamis, penaeus, placopecten, portunus, roe, salmo salar,
      salmon oil, sapidus, sardina pilchardus, sardinella, scomber, theragra, thunnus, vannamei,
      worcestershire, worcestershire sauce, xiphias gladius`,
  },
  {
    role: 'ingredient',
    key: 'insect',
    phrases: `
      bee, beeswax, beeswax coating, carmine, carminic, cochineal, confectionary glaze, confectioners glaze,
      confectionery glaze, creamed honey, cricket, food glaze, honey, honeycomb, lac, pharmaceutical glaze,
      propolis, resinous glaze, royal jelly, shellac`,
  },
];
