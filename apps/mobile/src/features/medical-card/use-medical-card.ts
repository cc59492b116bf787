import {
  findIngredient,
  isSevereReaction,
  formatForm,
  formatMedicationTitle,
  type SensitivityLevel,
} from '@alpha-gal/domain';

import { useAppSelector } from '../../store/index.ts';
import { selectLogRecords } from '../log/index.ts';
import {
  type DocumentSection,
  savedMedications,
  type SharedDocument,
  typedMedications,
} from '../medications/index.ts';
import { type AnaphylaxisHistory, healthProfile, tolerances } from '../sensitivity/index.ts';
import {
  CONDITION_SUMMARY,
  EMERGENCY_SECTION,
  HIGH_RISK_SECTION,
  PROCEDURE_SECTION,
} from './clinical-sections.ts';
import { useMedicalDetails } from './records.ts';

export const CONTACT_SECTION_TITLE = 'Emergency contact';

/** Not "None": a clinician must not read an empty field as the absence of an allergy. */
const NOT_RECORDED = 'Not recorded';

const ANAPHYLAXIS_LINES: Record<AnaphylaxisHistory, string> = {
  yes: 'I have had anaphylaxis.',
  no: 'I have never had anaphylaxis.',
  unsure: 'I’m not sure whether I have had anaphylaxis.',
};

const AVOIDED_BY_LEVEL: Record<SensitivityLevel, string> = {
  1: 'mammal meat and fat',
  2: 'mammal meat, dairy and gelatin',
  3: 'mammal meat, dairy, gelatin and additives such as carrageenan',
  4: 'all mammal ingredients, even fillers such as lactose, stearates and glycerin',
};

export function useMedicalCard(): SharedDocument {
  const { fullName, otherAllergies, contactName, contactPhone } = useMedicalDetails();
  const history = useHistoryLines();
  const medications = useMedicationLines();
  return {
    title: fullName ? `${fullName}: alpha-gal allergy` : 'Alpha-gal allergy',
    introduction: CONDITION_SUMMARY,
    sections: [
      EMERGENCY_SECTION,
      HIGH_RISK_SECTION,
      createSection('My history', history),
      createSection('Other allergies', [otherAllergies]),
      { ...createSection('My medications', medications), isList: medications.length > 1 },
      PROCEDURE_SECTION,
      createSection(CONTACT_SECTION_TITLE, [contactName, contactPhone]),
    ],
  };
}

export function useHistoryLines(): string[] {
  const profile = useAppSelector(healthProfile.select);
  const reactionNames = useAppSelector(tolerances.selectAll)
    .filter(({ status }) => status === 'reacts')
    .map(({ id }) => (findIngredient(id)?.name ?? id).toLowerCase());
  const hasSevereReaction = useAppSelector(selectLogRecords).reactions.some(isSevereReaction);
  if (!profile) return [];

  const { sensitivityLevel, anaphylaxisHistory } = profile;
  return [
    // The answer from onboarding can be older than the log.
    hasSevereReaction && anaphylaxisHistory === 'no' ? '' : ANAPHYLAXIS_LINES[anaphylaxisHistory],
    hasSevereReaction ? 'My log has a reaction that may have been anaphylaxis.' : '',
    `I avoid ${AVOIDED_BY_LEVEL[sensitivityLevel]} (self-rated level ${sensitivityLevel} of 4).`,
    reactionNames.length > 0 ? `I have reacted to: ${reactionNames.join('; ')}.` : '',
  ];
}

export function useMedicationLines(): string[] {
  const savedLines = useAppSelector(savedMedications.selectAll).map(({ record }) =>
    [formatMedicationTitle(record), record.form && formatForm(record.form).toLowerCase()]
      .filter(Boolean)
      .join(', '),
  );
  const typedLines = useAppSelector(typedMedications.selectAll).map(({ name, note }) =>
    note ? `${name} (${note})` : name,
  );
  return [...savedLines, ...typedLines].sort();
}

function createSection(title: string, lines: string[]): DocumentSection {
  const filledLines = lines.filter(Boolean);
  return { title, lines: filledLines.length > 0 ? filledLines : [NOT_RECORDED] };
}
