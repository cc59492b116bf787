import type { TermTable } from './term-list.ts';

/** Other organisms that do not make alpha-gal. `insect` includes mites and spiders. */
export const ORGANISMS: TermTable = {
  microbial: `
    absidia, acremonium, acrothecium, agrobacterium, albatrellus, alternaria, alteromonas, anacystis,
    aphanizomenon, apiospora, arthrospira, aspergillus, aureobasidium, bacillus, bifida, bifidobacterium,
    botrytis, botulinum, candida, cetraria, chaetomium, cladonia, cladosporium, claviceps, clostridium,
    coccidioides, cochliobolus, colletotrichum, cordyceps, curvularia, enterococcus, epicoccum,
    epidermophyton, erwinia, eurotium, evernia, fungal, fusarium, ganoderma, geotrichum, grifola,
    haematonectria, helminthosporium, hericium, humicola, hypomyces, inonotus, khuskia, lacticaseibacillus,
    lactiplantibacillus, lactobacillus, lactococcus, laricifomes, lentinula, leucoagaricus, leuconostoc,
    limosilactobacillus, maitake, microascus, microbial, micrococcus, microsporum, microsporum canis,
    monascus, mucor, mushroom, mycocladus, mycogone, myrothecium, neosetophoma, neurospora, ophiocordyceps,
    paecilomyces, passalora, penicillium, phellinus, phoma, phormidium, phycomyces, pichia, pleospora,
    pseudevernia, puccinia, reishi, rhizopus, rhodotorula, saccharomyces, salmonella, sclerotium, shiitake,
    sparassis, spirulina, sporisorium, sporotrichum, stachybotrys, stemphylium, streptococcus, streptomyces,
    syncephalastrum, taiwanofungus, tetracoccosporium, thermomyces, thermus, tilletia, trametes, tremella,
    trichoderma, trichophyton, trichosporon, trichothecium, truffle, tuberculin, usnea, ustilago,
    verticillium, vitreoscilla, wolfiporia, yeast`,
  seafood: `
    bass, bluefish, carp, catfish, caviar, clam, cod, cod liver, codfish, coral, crab, cucumaria, fish,
    fish skin, flounder, haddock, halibut, herring, hyriopsis, jellyfish, krill, ling, lobster, mackerel,
    marine, ostrea, oyster, pearl, perch, pike, pilchard, piscine, pseudopterogorgia, quahog, salmon,
    sardine, scallop, sepia, shark, shark liver, shrimp, smelt, snail, snapper, sole, sturgeon, swordfish,
    tilapia, trout, tuna`,
  insect: `
    acheta, aedes, apis, bee, beeswax, blatella, bombyx, cockroach, ctenocephalides, ctenocephalides canis,
    ctenocephalides felis, dermatophagoides, honey, house dust mite, lytta, mel, moth, musca, periplaneta,
    propolis, royal jelly, silk, sitotroga, solenopsis`,
  poultry: `
    anas, anser, chick, chicken, duck, egg, emu, gallus, goose, melopsittacus, ovalbumin, poultry,
    sebelipase alfa, serinus, turkey`,
  human: `
    human, human plasma, human serum albumin`,
};
