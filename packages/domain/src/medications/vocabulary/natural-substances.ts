import type { TermTable } from './term-list.ts';

/** Substances purified from a non-mammal organism. Unlike an organism, they give no origin to other words. */
export const NATURAL_SUBSTANCES: TermTable = {
  plant: `
    algin, alginate, alginic, allicin, amylopectin, amylose, anethole, anthocyanins, anthocyanosides,
    apigenin, arbutin, asiaticoside, baicalin, bakuchiol, behenate, behenic, behenyl, berberine,
    bioflavonoids, bisabolol, boldine, bromelain, bromelains, caffeine, camphor, cannabidiol, cannabigerol,
    caramel, carboxymethylcellulose, carmellose, carotene, cellaburate, cellacefate, cellulose,
    cellulose gum, chlorophyll, chlorophyllin, cider, cocoglycerides, corn syrup, cornstarch, creosote,
    crofelemer, croscarmellose, curcumin, dextrates, dextrin, dextrose, distarch, epicatechin, escin,
    ethiodized oil, ethylcellulose, ethylcelluloses, eucalyptol, eugenol, fisetin, fructooligosaccharides,
    fructose, fruit bromelain, fusel oil, galactoarabinan, glucomannan, glucose, gluten, glycyrrhetinate,
    glycyrrhetinic, glycyrrhizate, glycyrrhizin, glycyrrhizinate, guaraprolose, hesperidin, hpmc,
    hydroxyethylcellulose, hydroxypropylcellulose, hymetellose, hypromellose, hypromellose capsule,
    hypromelloses, inulin, isomalt, kaempferol, lecithin, levomenthol, limonene, lutein, lycopene, maltitol,
    maltodextrin, maltose, mannitol, menthol, methylcellulose, molasses, myristicin, natural latex rubber,
    oleanolic, papain, pectin, pectinate, phytosterols, proanthocyanidins, quercetin, rapeseed sterol,
    rebaudioside, rosin, rosin gum, rosmarinic, rubber, rubber latex, rutin, sennosides, shikimic,
    sinecatechins, sorbitol, soy sterol, soybean lecithin, starch, stem bromelain, steviol, stevioside,
    sucrose, sucrose syrup, sugar, syrup, tannic, tannin, terpene, terpene resin, terpenes, thaumatin,
    thymol, tocopherol, tocopherols, vegetable capsule, vegetarian capsule, vinegar, wine, wood creosote,
    xylitol, zeaxanthin, zein`,
  microbial: `
    biosaccharide, biosaccharide gum, curdlan, dehydroxanthan, dehydroxanthan gum, dextran, dextranase,
    diutan, diutan gum, ectoin, ectoine, gellan, gellan gum, lactate, lactic, natamycin, nattokinase,
    pullulan, pullulan capsule, schizophyllan, subtilisin, succinoglycan, surfactin, xanthan, xanthan gum`,
  insect: `
    cantharidin, carmine, carminic, cera alba, cera flava, cochineal, confectioners glaze, fibroin,
    pharmaceutical glaze, sericin, shellac, wax white, wax yellow, white wax, yellow wax`,
  seafood: `
    carboxymethylchitosan, chitin, chitosan, doconexent, docosahexaenoic, eicosapentaenoic, glucosamine,
    icosapent, omega, poliglusam, protamine`,
};
