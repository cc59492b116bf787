import { findIngredient, isHarmlessKey } from '../ingredients/reference.ts';
import { classifyName } from './classify-name.ts';
import { findStemKey } from './match-terms.ts';
import { listIngredientTerms } from './vocabulary/term-index.ts';

function expectKeys(name: string, ...keys: string[]) {
  expect(classifyName(name)).toEqual({ keys, isRecognized: true });
}

describe('harmless names', () => {
  test.each([
    ['HYPROMELLOSE 2910 (6 MPA.S)', 'plant'],
    ['Crospovidone (120 .MU.M)', 'synthetic'],
    ['sodium phosphate, dibasic, heptahydrate', 'mineral'],
    ['FD&C Yellow No. 6 Aluminum Lake', 'synthetic'],
    ['METFORMIN HYDROCHLORIDE', 'synthetic'],
  ])('the grade, salt or hydrate in %s needs no entry', expectKeys);

  test.each([
    ['STARCH, PREGELATINIZED CORN', 'plant'],
    ['GALACTOSE', 'synthetic'],
    ['ACETYLTRIBUTYL CITRATE', 'synthetic'],
    ['lactic acid', 'microbial'],
    ['pharmaceutical glaze', 'insect'],
    ['HORSE CHESTNUT', 'plant'],
    ['MILK THISTLE', 'plant'],
    ['THYMUS VULGARIS LEAF', 'plant'],
    ['CASTOR OIL', 'plant'],
    ['SHEA BUTTER', 'plant'],
    ['GLYCINE MAX SEED', 'plant'],
    ['COLLAGENASE', 'microbial'],
    ['MICROSPORUM CANIS', 'microbial'],
    ['FONDAPARINUX SODIUM', 'synthetic'],
    ['ESTROGENS, CONJUGATED SYNTHETIC A', 'synthetic'],
  ])('%s only resembles a trigger', expectKeys);

  test.each([
    ['fish gelatin', 'seafood'],
    ['GELATIN, FISH', 'seafood'],
    ['MARINE COLLAGEN, SOLUBLE', 'seafood'],
    ['CHONDROITIN SULFATE (CHICKEN)', 'poultry'],
    ['glycerin (vegetable)', 'plant'],
    ['HYDROGENATED PALM GLYCERIDES', 'plant'],
    ['ALBUMIN HUMAN', 'human'],
    ['HUMAN THROMBIN', 'human'],
  ])('%s states a non-mammal origin', expectKeys);

  test.each([
    ['RANIBIZUMAB', 'microbial'],
    ['PEGINTERFERON ALFA-2A', 'microbial'],
    ['insulin glargine-yfgn', 'microbial'],
  ])('%s is a biologic that is not made in mammal cells', expectKeys);
});

describe('triggers', () => {
  test.each([
    ['LACTITOL', 'lactose'],
    ['URSODIOL', 'bile-acid'],
    ['CHOLESTEROL', 'purified-compound'],
    ['HYALURONATE SODIUM', 'purified-compound'],
    ['LEUCINE', 'amino-acid'],
    ['MEDIUM-CHAIN TRIGLYCERIDES', 'glycerides'],
    ['SODIUM STEARYL FUMARATE', 'stearate'],
    ['ISOPROPYL MYRISTATE', 'oleic-acid'],
    ['SODIUM TALLOWATE', 'mammal-fat'],
    ['SODIUM CASEINATE', 'dairy'],
    ['cherry flavor', 'natural-flavor'],
    ['CHONDRUS CRISPUS', 'carrageenan'],
    ['CHONDROITIN SULFATE', 'animal-extract'],
    ['THYMUS', 'animal-extract'],
    ['RABIES VACCINE', 'vaccine-culture'],
  ])('%s can hide a source of alpha-gal', expectKeys);

  test.each(['GELATIN, UNSPECIFIED', 'Gelatine', 'gelatina', 'gellatin', 'hydrolyzed collagen'])(
    '%s is gelatin',
    (name) => {
      expectKeys(name, 'gelatin');
    },
  );

  test.each([
    'FELIS CATUS HAIR',
    'SUS SCROFA ADRENAL GLAND',
    'BOS TAURUS THYMUS',
    'dog epithelium',
    'CASTOR CANADENSIS GLAND SECRETION',
    'BOVINE THROMBIN',
    'INSULIN PORK',
  ])('%s is a mammal extract', (name) => {
    expectKeys(name, 'mammal-extract');
  });

  test.each([
    ['GELATIN TYPE B BOVINE (160 BLOOM)', 'gelatin'],
    ['heparin sodium (porcine)', 'heparin'],
    ['GOAT MILK', 'dairy'],
    ['bovine serum albumin', 'bovine-serum'],
    ['SUS SCROFA THYROID', 'desiccated-thyroid'],
    ["CROTALIDAE IMMUNE F(AB')2 (EQUINE)", 'animal-immune-globulin'],
  ])('the species in %s does not change its class', expectKeys);

  test.each([
    ['ADALIMUMAB-AATY', 'mammal-cell-biologic'],
    ['GARETOSMAB', 'mammal-cell-biologic'],
    ['examplizumab', 'mammal-cell-biologic'],
    ['HYALURONIDASE (HUMAN RECOMBINANT)', 'mammal-cell-biologic'],
    ['HYALURONIDASE', 'animal-hyaluronidase'],
    ['INFLIXIMAB-DYYB', 'infliximab'],
  ])('the biologic %s is in class %s', expectKeys);

  test('a name with two triggers gives both keys', () => {
    expectKeys('CHOLESTERYL STEARATE', 'purified-compound', 'stearate');
  });

  test('a plant word that is part of the molecule does not state an origin', () => {
    expectKeys('SUCROSE STEARATE', 'stearate');
  });

  test('an origin in a run-on list does not clear the gelatin beside it', () => {
    expectKeys('gelatin, fish oil', 'gelatin');
  });
});

describe('unrecognized names', () => {
  test.each(['zzyzxium', 'sodium zzyzxate', 'hydrolyzed protein', 'extract', 'anhydrous', '12', ''])(
    '"%s" has no known origin',
    (name) => {
      expect(classifyName(name)).toEqual({ keys: [], isRecognized: false });
    },
  );

  test('a word of a gene therapy’s name gives no harmless origin', () => {
    expect(classifyName('ABEPARVOVEC').isRecognized).toBe(false);
  });

  test('a trigger beside an unknown word is reported, and the name stays unrecognized', () => {
    expect(classifyName('zzyzxium stearate')).toEqual({ keys: ['stearate'], isRecognized: false });
  });

  test('a mammal beside an unknown word is a mammal extract', () => {
    expect(classifyName('HEPAR SUIS').keys).toEqual(['mammal-extract']);
  });
});

describe('vocabulary', () => {
  test('every key is in the ingredient reference', () => {
    const terms = listIngredientTerms().filter((term) => 'key' in term && !findIngredient(term.key));

    expect(terms).toEqual([]);
  });

  test('only these harmless terms override a trigger stem', () => {
    const overridingTexts = listIngredientTerms()
      .filter((term) => (!('key' in term) || isHarmlessKey(term.key)) && findStemKey(term.text))
      .map(({ text }) => text);

    expect(overridingTexts.sort()).toEqual([
      'brolucizumab',
      'caplacizumab',
      'certolizumab',
      'cocoglycerides',
      'monothioglycerol',
      'moxetumomab',
      'myristica',
      'myristicin',
      'nitroglycerin',
      'ranibizumab',
    ]);
  });

  test('no term is in two lists', () => {
    const texts = listIngredientTerms()
      .map(({ text }) => text)
      .sort();

    expect(texts.filter((text, index) => text === texts[index - 1])).toEqual([]);
  });
});
