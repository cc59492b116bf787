import { buildProfile } from '../../test/builders.ts';
import { createChefCard } from './chef-card.ts';

function getCardText(profileOptions, { hasHadAnaphylaxis = false, language = 'en' } = {}) {
  return JSON.stringify(createChefCard(buildProfile(profileOptions), hasHadAnaphylaxis, language));
}

test('level 1 does not list dairy', () => {
  expect(getCardText({ level: 1 })).not.toContain('cheese');
});

test('a recorded reaction lists dairy at level 1', () => {
  expect(getCardText({ level: 1, reacts: ['dairy'] })).toContain('cheese');
});

test('a tolerance removes gelatin', () => {
  expect(getCardText({ level: 3, tolerated: ['gelatin'] })).not.toContain('Gelatin');
});

test('no tolerance removes pork', () => {
  expect(getCardText({ level: 1, tolerated: ['pork', 'mammal-meat'] })).toContain('Bacon');
});

test('the Spanish card states a history of anaphylaxis', () => {
  expect(getCardText({}, { hasHadAnaphylaxis: true, language: 'es' })).toContain('anafilaxia');
});

test('a card without that history does not claim one', () => {
  expect(getCardText({})).not.toContain('anaphylaxis');
});
