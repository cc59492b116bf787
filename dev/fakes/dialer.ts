import type { Dialer } from '../../apps/mobile/src/services/dialer.ts';

export type FakeDialer = Dialer & { regionCode: string | null; canCall: boolean; dialedNumbers: string[] };

export function createFakeDialer(): FakeDialer {
  const dialer: FakeDialer = {
    regionCode: 'US',
    canCall: true,
    dialedNumbers: [],
    getRegionCode: () => dialer.regionCode,
    async openDialer(phoneNumber) {
      if (!dialer.canCall) throw new Error(`Cannot dial ${phoneNumber}`);
      dialer.dialedNumbers.push(phoneNumber);
    },
  };
  return dialer;
}
