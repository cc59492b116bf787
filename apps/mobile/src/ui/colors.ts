export const lightColors = {
  background: '#F8F6F2',
  surface: '#FFFFFF',
  tile: '#F3F0EA',
  selectedSegment: '#FFFFFF',
  text: '#1D1A2B',
  secondaryText: '#625E73',
  border: '#E7E3DC',
  brand: '#4636B8',
  onBrand: '#FFFFFF',
  brandTint: '#ECE9FB',
  safeText: '#17703F',
  safeTint: '#E1F3E7',
  cautionText: '#7A4A00',
  cautionTint: '#FDEFCB',
  avoidText: '#B3261E',
  avoidTint: '#FCE6E3',
  unknownText: '#4F5568',
  unknownTint: '#EAECF1',
  heartRate: '#C2317A',
  hrv: '#1B6FC4',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#13111C',
  surface: '#1F1C2C',
  tile: '#2A2639',
  selectedSegment: '#4A4564',
  text: '#F3F1FA',
  secondaryText: '#ABA6BF',
  border: '#322E44',
  brand: '#B2A7FF',
  onBrand: '#1A1340',
  brandTint: '#2B2650',
  safeText: '#7FDBA3',
  safeTint: '#153524',
  cautionText: '#FFD073',
  cautionTint: '#3C2D0B',
  avoidText: '#FFA59C',
  avoidTint: '#461B18',
  unknownText: '#C3C8D8',
  unknownTint: '#2C2F3C',
  heartRate: '#FF8FC2',
  hrv: '#7FBBFF',
};

export type BandColors = { background: string; text: string; statusBarStyle: 'light' | 'dark' };

/** Solid bands are the same in both themes. */
export const bandColors = {
  safe: { background: '#17703F', text: '#FFFFFF', statusBarStyle: 'light' },
  caution: { background: '#F5B63B', text: '#271A00', statusBarStyle: 'dark' },
  avoid: { background: '#B3261E', text: '#FFFFFF', statusBarStyle: 'light' },
  unknown: { background: '#4F5568', text: '#FFFFFF', statusBarStyle: 'light' },
  emergency: { background: '#B3261E', text: '#FFFFFF', statusBarStyle: 'light' },
} as const satisfies Record<string, BandColors>;
