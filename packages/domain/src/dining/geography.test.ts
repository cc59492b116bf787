import * as fc from 'fast-check';

import { getBounds, getDistanceMiles } from './geography.ts';

test('Nashville is about 155 miles from Louisville', () => {
  expect(getDistanceMiles({ lat: 36.1659, lng: -86.7844 }, { lat: 38.2542, lng: -85.7594 })).toBeCloseTo(
    155,
    0,
  );
});

test('the bounds of a radius hold every point within it', async () => {
  const coordinates = fc.record({
    lat: fc.double({ min: 18, max: 71, noNaN: true }),
    lng: fc.double({ min: -168, max: -66, noNaN: true }),
  });

  await fc.assert(
    fc.property(coordinates, coordinates, (center, point) => {
      const { south, north, west, east } = getBounds(center, getDistanceMiles(center, point) + 0.01);
      return point.lat >= south && point.lat <= north && point.lng >= west && point.lng <= east;
    }),
    { seed: 1 },
  );
});
