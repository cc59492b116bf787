import { buildMedicationRecord, buildProfile } from '../../test/builders.ts';
import { resolveMedication } from '../medications/index.ts';
import { filterMatches, listFilterOptions } from './filter-matches.ts';
import { rankAlternatives } from './rank-alternatives.ts';
import { createSummary, rateSummary } from './summary.ts';

function buildSummary(sourceId, overrides) {
  const record = buildMedicationRecord({ sourceId, ...overrides });
  return { ...createSummary(record, resolveMedication(record)), labelerCount: 1, labels: [] };
}

const listIds = (items) => items.map(({ summary }) => summary.sourceId);

const TABLET = buildSummary('tablet');
const POWDER = buildSummary('powder', { form: 'POWDER' });
const GELATIN = buildSummary('gelatin', { inactiveIngredientNames: ['GELATIN', 'MAGNESIUM STEARATE'] });
const STEARATE = buildSummary('stearate', { inactiveIngredientNames: ['MAGNESIUM STEARATE'] });
const PARTIAL = buildSummary('partial', { ingredientCompleteness: 'partial' });

describe('rankAlternatives', () => {
  const rankCandidates = (candidates, profile) =>
    rankAlternatives(buildMedicationRecord(), candidates, buildProfile(profile));

  test('offers only formulations with no known trigger when there are any', () => {
    expect(listIds(rankCandidates([GELATIN, PARTIAL, TABLET]).alternatives)).toEqual(['tablet']);
  });

  test('puts the same form first', () => {
    expect(listIds(rankCandidates([POWDER, STEARATE]).alternatives)).toEqual(['stearate', 'powder']);
  });

  test('ranks by fewest findings when none qualifies, with incomplete lists last', () => {
    const { isTriggerFree, alternatives } = rankCandidates([PARTIAL, GELATIN, STEARATE], { level: 4 });

    expect(isTriggerFree).toBe(false);
    expect(listIds(alternatives)).toEqual(['stearate', 'gelatin', 'partial']);
  });

  test('of two with one finding each, the trace ingredient ranks above gelatin', () => {
    const gelatinOnly = buildSummary('gelatin-only', { inactiveIngredientNames: ['GELATIN'] });

    expect(listIds(rankCandidates([gelatinOnly, STEARATE], { level: 4 }).alternatives)).toEqual([
      'stearate',
      'gelatin-only',
    ]);
  });

  test('a recorded reaction disqualifies a formulation that the level allows', () => {
    expect(rankCandidates([GELATIN], { level: 1, reacts: ['gelatin'] }).isTriggerFree).toBe(false);
  });
});

describe('filters', () => {
  const rateSummaries = (summaries) => summaries.map((summary) => rateSummary(summary, buildProfile()));

  test('a match must pass every field', () => {
    const matches = filterMatches(rateSummaries([TABLET, POWDER, GELATIN]), {
      verdict: 'safe',
      form: 'Tablet',
    });

    expect(listIds(matches)).toEqual(['tablet']);
  });

  test('a verdict filter keeps epinephrine', () => {
    const epinephrine = buildSummary('epinephrine', {
      activeIngredientNames: ['EPINEPHRINE'],
      route: 'INTRAMUSCULAR',
      ingredientCompleteness: 'partial',
    });

    expect(listIds(filterMatches(rateSummaries([epinephrine]), { verdict: 'safe' }))).toEqual([
      'epinephrine',
    ]);
  });

  test('one strength in two units is one option', () => {
    const matches = rateSummaries([
      buildSummary('a', { strength: '50 ug' }),
      buildSummary('b', { strength: '0.05 mg' }),
    ]);

    expect(listFilterOptions(matches, {}, 'strength')).toMatchObject([{ label: '50 mcg', matchCount: 2 }]);
  });
});
