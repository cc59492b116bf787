import type { TermList, TermTable } from './term-list.ts';

/** Non-human mammals by English, Latin and adjectival name, and the remedies made from them. */
export const MAMMAL_SPECIES: TermList = `
  mammal, mammalian,
  beef, bison, bos, bos taurus, bovine, bovinum, bovis, buffalo, bull, calf, cattle, cow, cows, ox,
  taurus, tauri, vaccinum, veal, yak,
  bacon, boar, ham, hog, pig, porcine, pork, scrofa, suilla, suillus, suis, sus, sus scrofa, swine,
  aries, lamb, mutton, ovine, ovis, sheep, capra, caprine, caprinum, goat, goats, hircus,
  asinus, caballus, donkey, equine, equinum, equus, horse, camel, camelus, llama, alpaca,
  antler, cervi, cervus, deer, elk, moschus, odocoileus, odocoileus virginianus, venison,
  caninum, canine, canis, dog, familiaris, lupus, vulpes, cat, catus, feline, felinum, felis,
  cuniculus, hare, lapine, leporine, oryctolagus, rabbit,
  cavia, chinchilla, cricetulus, gerbil, guinea pig, hamster, meriones, meriones unguiculatus,
  mesocricetus, mesocricetus auratus, mouse, murine, mus, musculus, norvegicus, porcellus, rat, rattus,
  beaver, castor canadensis, castor fiber, castoreum, civet, ferret, mephitis, mink, mustela, skunk,
  ambergris, ambra grisea, spermaceti, whale, seal oil, ursus`;

/** Body parts and fluids. Without a species they may come from any animal. */
export const ANIMAL_TISSUES: TermList = `
  adipose, adrenal, albumin, amniotic, animal, bile, blood, bone, brain, cartilage, chondroitin,
  chondroitin sulfate, chondroitin sulfate sodium, dander, elastin, embryo, epithelia, epithelium, fat, fel,
  fetal, fibrin, fibrinogen, gland, glandular, globulin, glycosaminoglycan, glycosaminoglycans, hair, heart,
  hemoglobin, hide, immunoglobulin, intestine, keratin, kidney, liver, lung, marrow, meat, mucin, mucosa,
  muscle, ovary, pelt, peptone, pericardium, pituitary, placenta, placental, plasma, serum, spleen,
  testicle, thymus, tissue, umbilical, urine, virus immune globulin, wool`;

/** Materials that always or usually come from a mammal, and that other words can describe further. */
export const MAMMAL_MATERIALS: TermTable = {
  gelatin: `atelocollagen, collagen, gelatin, gelatina, gelatine, gelfoam, polygeline, procollagen`,
  dairy: `
    butter, butterfat, buttermilk, casamino, casamino acids, casein, caseinate, cheese, colostrum, cream,
    ghee, kefir, lac, lactalbumin, lactis proteinum, lactoferrin, lactoglobulin, lactoperoxidase, milk,
    milk fat, whey, yoghurt, yogurt`,
  'mammal-fat': `adeps, adeps bovis, adeps suillus, lard, suet, tallow`,
  lanolin: `adeps lanae, lanolin, lanosterol, wool alcohol, wool alcohols, wool fat, wool wax`,
  'bovine-serum': `
    albumin bovine, bovine albumin, bovine calf serum, bovine serum, bovine serum albumin, calf serum,
    fetal bovine serum, fetal calf serum, serum albumin bovine`,
  carrageenan: `
    ahnfeltiopsis, carrageenan, carrageenin, chondrus, eucheuma, furcellaran, furcelleran, gigartina,
    hypnea, irish moss, kappaphycus, mastocarpus, sea moss`,
  'flounder-roe': `flounder egg, flounder eggs, flounder roe`,
  'vaccine-culture': `toxoid, vaccine, virus`,
};
