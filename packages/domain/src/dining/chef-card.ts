import { rateIngredients } from '../rating/rate-ingredients.ts';
import type { SensitivityProfile } from '../rating/types.ts';

export type ChefCardLanguage = 'en' | 'es';
type Translation = Record<ChefCardLanguage, string>;

export type ChefCardSection = { title: string; lines: string[] };

export type ChefCard = {
  title: string;
  warning: string;
  foods: ChefCardSection;
  questions: ChefCardSection;
  closing: string;
};

/** A line is printed when the profile flags any of its `keys`. */
type Line = Translation & { keys: string[] };

const FOOD_LINES: Line[] = [
  {
    keys: ['mammal-meat'],
    en: 'Beef, pork, lamb, venison or any other mammal',
    es: 'Carne de res, cerdo, cordero, venado o cualquier otro mamífero',
  },
  {
    keys: ['pork'],
    en: 'Bacon, ham, sausage and sausage casings',
    es: 'Tocino, jamón, embutidos y sus tripas',
  },
  {
    keys: ['mammal-fat'],
    en: 'Lard, tallow, meat broth and gravy',
    es: 'Manteca de cerdo, sebo, caldo de carne y salsas de carne',
  },
  { keys: ['dairy'], en: 'Milk, butter, cheese and cream', es: 'Leche, mantequilla, queso y crema' },
  { keys: ['gelatin'], en: 'Gelatin', es: 'Gelatina (grenetina)' },
  { keys: ['carrageenan'], en: 'Carrageenan', es: 'Carragenina' },
  { keys: ['enzymes'], en: 'Animal rennet', es: 'Cuajo animal' },
  {
    keys: ['natural-flavor'],
    en: '“Natural flavor” of unknown origin',
    es: '“Sabor natural” de origen desconocido',
  },
  { keys: ['flounder-roe'], en: 'Flounder roe', es: 'Huevas de platija o lenguado' },
  { keys: ['dairy-trace'], en: 'Even traces of milk', es: 'Ni siquiera trazas de leche' },
  {
    keys: ['glycerin', 'glycerides', 'stearate', 'polysorbate', 'oleic-acid'],
    en: 'Glycerin, emulsifiers and stearates, unless made from plants',
    es: 'Glicerina, emulsionantes y estearatos, salvo que sean vegetales',
  },
  { keys: ['vitamin-d3', 'lanolin'], en: 'Added vitamin D3', es: 'Vitamina D3 añadida' },
];

const QUESTION_LINES: Line[] = [
  {
    keys: ['mammal-fat'],
    en: 'What fat do you fry in? Does beef or pork go in the same fryer?',
    es: '¿Con qué grasa fríen? ¿Fríen res o cerdo en la misma freidora?',
  },
  {
    keys: ['shared-equipment'],
    en: 'Is the grill shared with meat? Can you use a clean pan and utensils?',
    es: '¿Usan la misma parrilla para la carne? ¿Pueden usar un sartén y utensilios limpios?',
  },
  {
    keys: ['unstated-meat'],
    en: 'Is there meat broth, bacon or lard in the soup, sauce, rice or beans?',
    es: '¿La sopa, la salsa, el arroz o los frijoles llevan caldo de carne, tocino o manteca?',
  },
  {
    keys: ['dairy'],
    en: 'Is it cooked or finished with butter?',
    es: '¿Se cocina o se termina con mantequilla?',
  },
];

const TEXTS = {
  title: { en: 'I am allergic to food from mammals', es: 'Tengo alergia a los alimentos de mamíferos' },
  warning: {
    en: 'It is called alpha-gal syndrome. A reaction can start hours later and can be life-threatening.',
    es: 'Se llama síndrome de alfa-gal. La reacción puede empezar horas después y puede ser mortal.',
  },
  anaphylaxis: { en: 'I have had anaphylaxis before.', es: 'Ya he sufrido anafilaxia.' },
  foodTitle: { en: 'I cannot eat', es: 'No puedo comer' },
  questionTitle: { en: 'Please check', es: 'Por favor, confirme' },
  closing: {
    en: 'Chicken, turkey, fish and eggs are not from mammals. If you are not sure about a dish, please tell me. Thank you!',
    es: 'El pollo, el pavo, el pescado y el huevo no vienen de mamíferos. Si tiene dudas sobre un plato, por favor dígamelo. ¡Gracias!',
  },
} satisfies Record<string, Translation>;

export function createChefCard(
  profile: SensitivityProfile,
  hasHadAnaphylaxis: boolean,
  language: ChefCardLanguage,
): ChefCard {
  const selectLines = (lines: Line[]): string[] =>
    lines.filter(({ keys }) => isFlagged(keys, profile)).map((line) => line[language]);
  return {
    title: TEXTS.title[language],
    warning: [TEXTS.warning, ...(hasHadAnaphylaxis ? [TEXTS.anaphylaxis] : [])]
      .map((text) => text[language])
      .join(' '),
    foods: { title: TEXTS.foodTitle[language], lines: selectLines(FOOD_LINES) },
    questions: { title: TEXTS.questionTitle[language], lines: selectLines(QUESTION_LINES) },
    closing: TEXTS.closing[language],
  };
}

function isFlagged(keys: string[], profile: SensitivityProfile): boolean {
  const ingredients = keys.map((key) => ({ name: key, key }));
  return (
    rateIngredients({ ingredients, unrecognizedNames: [], completeness: 'complete' }, profile).bucket !==
    'safe'
  );
}
