import type { TermTable } from './term-list.ts';

/** Drugs made from mammals or in mammal cells. These terms also count in a product's name. */
export const MAMMAL_DRUGS: TermTable = {
  cetuximab: `cetuximab`,
  'animal-immune-globulin': `
    anti thymocyte, antithymocyte, antitoxin, antivenin, antivenom, digoxin immune fab, immune f ab,
    immune fab, lymphocyte immune globulin, thymocyte`,
  pancrelipase: `
    chymotrypsin, pancreas, pancreatin, pancrelipase, pancrelipase amylase, pancrelipase lipase,
    pancrelipase protease, pepsin, trypsin`,
  'desiccated-thyroid': `desiccated thyroid, thyroglobulin, thyroid tablet, thyroid tablets, thyroidinum`,
  'mammal-extract': `
    antithrombin alfa, aprotinin, beractant, calfactant, catgut, chromic gut, eptacog beta, gut suture,
    plain gut, poractant, poractant alfa, surgical gut, thrombin`,
  'animal-hyaluronidase': `hyaluronidase`,
  defibrotide: `defibrotide`,
  conestat: `c esterase inhibitor recombinant, conestat, conestat alfa`,
  corticotropin: `corticotrophin, corticotropin`,
  heparin: `dalteparin, danaparoid, enoxaparin, heparin, heparinoid, tinzaparin`,
  infliximab: `infliximab`,
  abatacept: `abatacept`,
  ustekinumab: `ustekinumab`,
  'equine-estrogens': `conjugated estrogens, estrogens conjugated`,
  'mammal-cell-biologic': `
    aflibercept, agalsidase, agalsidase beta, alglucosidase, alteplase, andexanet, asfotase, atacicept,
    avalglucosidase, belatacept, berahyaluronidase, chinese hamster ovary, choriogonadotropin alfa,
    cipaglucosidase, darbepoetin, dornase, dulaglutide, efbemalenograstim, efgartigimod, efsitora,
    elosulfase, epoetin, epoetin beta, erythropoietin, etanercept, follitropin, galsulfase,
    human recombinant hyaluronidase, hyaluronidase human, hyaluronidase recombinant, idursulfase,
    imiglucerase, inbakicept, interferon alfa n, interferon beta a, laronidase, lerodalcibep, luspatercept,
    nogapendekin, olipudase, peginterferon beta a, pemivibart, recombinant human hyaluronidase, rilonacept,
    somatrogon, sotatercept, tenecteplase, thrombin alfa, thrombin recombinant,
    thrombin topical recombinant, thyrotropin alfa, tividenofusp, velaglucerase, veligrotug, velmanase,
    vestronidase`,
  human: `human thrombin, thrombin human, thrombin topical human`,
};

/** Brands and materials that count only in a product's name. A kit often lists no ingredient at all. */
export const PRODUCT_NAME_TRIGGERS: TermTable = {
  cetuximab: `erbitux`,
  'animal-immune-globulin': `anascorp, anavip, atgam, crofab, digifab, thymoglobulin`,
  pancrelipase: `creon, pancreaze, pertzye, viokace, zenpep`,
  'desiccated-thyroid': `
    adthyza, armour thyroid, evexithroid, nature throid, niva thyroid, np thyroid, renthyroid, westhroid,
    wp thyroid`,
  'mammal-extract': `atryn, curosurf, infasurf, obizur, sevenfact, survanta`,
  'animal-hyaluronidase': `amphadase, hydase, vitrase`,
  defibrotide: `defitelio`,
  conestat: `ruconest`,
  corticotropin: `acthar, cortrophin`,
  heparin: `defencath, enoxiluv, fragmin, lovenox`,
  infliximab: `avsola, inflectra, remicade, renflexis, zymfentra`,
  abatacept: `orencia`,
  ustekinumab: `imuldosa, otulfi, pyzchiva, selarsdi, starjemza, stelara, steqeyma, wezlana, yesintek`,
  'equine-estrogens': `duavee, premarin, premphase, prempro`,
  'mammal-cell-biologic': `
    abrilada, activase, adzynma, altuviiio, amjevita, avonex, blincyto, brineura, cyltezo, ebanga, enbrel,
    eylea, gonal, hadlima, herceptin, hercessi, hulio, humira, hylenex, hyqvia, hyrimoz, idacio, imdelltra,
    ixinity, ocrevus, omvoh, ontruzant, plegridy, rebif, rebinyn, recombinate, recothrom, saizen, serostim,
    simlandi, skyrizi, thyrogen, tnkase, tremfya, winrevair, yuflyma, yusimry, zevalin, zorbtive`,
  gelatin: `collagen, floseal, gelatin, gelatine, gelfilm, gelfoam, surgiflo, surgifoam`,
  'mammal-fat': `horse oil, lard, mink oil, tallow`,
  dairy: `camel milk, colostrum, cow milk, donkey milk, goat milk, goats milk`,
  'animal-extract': `placenta`,
  lanolin: `lanolin, sheep oil`,
};
