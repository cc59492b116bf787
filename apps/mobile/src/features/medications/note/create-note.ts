import {
  describeRating,
  formatForm,
  formatIngredientName,
  formatMedicationTitle,
  getProductNdc,
  type MedicationRecord,
  type RatedAlternative,
  type Rating,
  type SensitivityProfile,
} from '@alpha-gal/domain';
import { uniq } from 'es-toolkit';

import { describeMedicationOrigin, formatMonth, getCauseLabel, VERDICTS } from '../../../ui/index.ts';
import { LEVELS } from '../../sensitivity/index.ts';
import { describeLabels } from '../alternatives/describe-alternatives.ts';
import type { AlternativesState } from '../alternatives/use-alternatives.ts';
import type { DocumentSection, SharedDocument } from '../document/format-document.ts';

const MAX_ALTERNATIVE_COUNT = 3;
const MAX_NDC_COUNT = 4;

export function createVerdictSummary(
  record: MedicationRecord,
  rating: Rating,
  { sensitivityLevel }: SensitivityProfile,
): SharedDocument {
  const isFlagged = rating.bucket === 'avoid' || rating.bucket === 'caution';
  const ndcs = getProductNdc(record) ?? record.packageNdcs.slice(0, MAX_NDC_COUNT).join(', ');
  const ingredientLines = uniq([
    ...rating.findings.map(
      (finding) => `${formatIngredientName(finding.name)} (${getCauseLabel(finding).toLowerCase()})`,
    ),
    ...rating.unrecognizedNames.map(({ name }) => `${formatIngredientName(name)} (origin unknown)`),
  ]);
  const sections: DocumentSection[] = [
    {
      title: 'Product',
      lines: [
        formatMedicationTitle(record),
        describeMedicationOrigin(record),
        ndcs && `NDC ${ndcs}`,
        `Data from ${formatMonth(record.sourceDate)}`,
      ].filter(Boolean),
    },
    {
      title: `Verdict at level ${sensitivityLevel} of 4, “${LEVELS[sensitivityLevel].title}”`,
      lines: [
        [`${VERDICTS[rating.bucket].labels.medication}.`, ...describeRating(rating)].join(' '),
        ...(isFlagged ? ['Don’t stop or refuse a treatment; decide with the care team.'] : []),
      ],
    },
    { title: 'Ingredients in question', isList: true, lines: ingredientLines },
  ];
  return {
    title: 'Medication check',
    introduction:
      'I have alpha-gal syndrome, an allergy to a sugar found in mammals and in ingredients made from them.',
    sections: sections.filter(({ lines }) => lines.length > 0),
  };
}

export function createPharmacistNote(
  record: MedicationRecord,
  rating: Rating,
  profile: SensitivityProfile,
  alternatives: AlternativesState,
): SharedDocument {
  const summary = createVerdictSummary(record, rating, profile);
  return {
    ...summary,
    title: 'For my pharmacist',
    sections: [
      ...summary.sections,
      { title: 'Please ask the manufacturer', lines: listQuestions(rating) },
      createAlternativesSection(alternatives),
    ],
  };
}

function listQuestions({ findings, unrecognizedNames, completeness }: Rating): string[] {
  const hasIngredientInQuestion = findings.length + unrecognizedNames.length > 0;
  return [
    ...(completeness === 'complete'
      ? []
      : ['What is the full ingredient list, with any capsule shell or coating?']),
    hasIngredientInQuestion
      ? 'Is each of these ingredients of plant or animal origin? If animal, which species?'
      : 'Is any ingredient of animal origin? If so, which species?',
  ];
}

function createAlternativesSection(state: AlternativesState): DocumentSection {
  if (state.status !== 'loaded' || state.alternatives.length === 0) {
    return {
      title: 'Alternatives',
      lines: ['Is there a version without mammal ingredients, or could one be compounded?'],
    };
  }
  return {
    title: state.isTriggerFree
      ? 'Would one of these be a suitable switch?'
      : 'No other version is clear at my level. Would one of these suit, or could one be compounded?',
    isList: true,
    lines: state.alternatives.slice(0, MAX_ALTERNATIVE_COUNT).map(describeAlternative),
  };
}

function describeAlternative({ summary, rating }: RatedAlternative): string {
  const concerns = [...rating.findings, ...rating.unrecognizedNames].map(({ name }) => name.toLowerCase());
  const verdictSentences = [
    `${VERDICTS[rating.bucket].labels.medication}${rating.bucket === 'safe' ? ' at my level' : ''}.`,
    concerns.length > 0 && `May come from mammals: ${concerns.join(', ')}.`,
    rating.completeness !== 'complete' && 'The ingredient list is incomplete.',
  ];
  return [
    `${formatMedicationTitle(summary)}, ${formatForm(summary.form ?? '').toLowerCase()}`,
    ...describeLabels(summary),
    verdictSentences.filter(Boolean).join(' '),
  ].join('\n');
}
