/** Ambulance numbers that differ from 112, which GSM networks route in most other regions. */
const REGIONS_BY_NUMBER: Record<string, string[]> = {
  '911': [
    'US',
    'CA',
    'MX',
    'PR',
    'GU',
    'VI',
    'AS',
    'MP',
    'CR',
    'PA',
    'DO',
    'EC',
    'PH',
    'AG',
    'AI',
    'AR',
    'AW',
    'BB',
    'BM',
    'BS',
    'BZ',
    'CL',
    'DM',
    'FJ',
    'GD',
    'GY',
    'KN',
    'KY',
    'LC',
    'MH',
    'PW',
    'PY',
    'SV',
    'TC',
    'UY',
    'VC',
    'VG',
  ],
  '999': ['GB', 'HK', 'MY', 'BD', 'BH', 'IM', 'MO', 'QA', 'TT'],
  '000': ['AU'],
  '111': ['NZ'],
  '119': ['JP', 'KR', 'TW'],
  '120': ['CN'],
  '192': ['BR'],
  '101': ['IL'],
  '113': ['NO'],
  '144': ['CH'],
  '995': ['SG'],
};

/** A device without a region gets the US number, as the catalog is for the US. */
export function getEmergencyNumber(regionCode: string | null): string {
  const region = regionCode?.toUpperCase() ?? 'US';
  return Object.entries(REGIONS_BY_NUMBER).find(([, regions]) => regions.includes(region))?.[0] ?? '112';
}

/** Returns the dialable form of a typed number, or null when it is not a phone number. */
export function parsePhoneNumber(text: string): string | null {
  const phoneNumber = text.replaceAll(/[\s().-]/g, '');
  return /^\+?\d{2,15}$/.test(phoneNumber) ? phoneNumber : null;
}
