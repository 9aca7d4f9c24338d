import fc from 'fast-check';
import { bearingDeg, CENTRE_MARGIN_M, distanceM, isPoint, roundCentre } from './geo.js';

const CITY_HALL = { lat: 37.5665, lng: 126.978 };
const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });

test('a degree of longitude is shorter than one of latitude', () => {
  expect(distanceM(CITY_HALL, { lat: 37.5665, lng: 126.989 })).toBeCloseTo(970, 0);
  expect(distanceM(CITY_HALL, { lat: 37.5765, lng: 126.978 })).toBeCloseTo(1112, 0);
});

test('opposite points are half the globe apart', () => {
  const opposite = { lat: -CITY_HALL.lat, lng: CITY_HALL.lng - 180 };
  expect(distanceM(CITY_HALL, opposite) / 1000).toBeCloseTo(20_015, 0);
});

test.each([
  [{ lat: 1, lng: 179.5 }, 0],
  [{ lat: 0, lng: -179.5 }, 90],
  [{ lat: -1, lng: 179.5 }, 180],
  [{ lat: 0, lng: 179 }, 270],
])('from beside the 180th meridian, %j bears %d°', (to, bearing) => {
  expect(bearingDeg({ lat: 0, lng: 179.5 }, to)).toBeCloseTo(bearing);
});

test('a centre has three decimals, and no negative zero', () => {
  expect(roundCentre({ lat: 37.56649, lng: -0.0004 })).toEqual({ lat: 37.566, lng: 0 });
});

test('no fix is farther from its centre than the margin', () => {
  const isWithinMargin = (fix) => distanceM(fix, roundCentre(fix)) <= CENTRE_MARGIN_M;
  expect(isWithinMargin({ lat: 0.0005, lng: 0.0005 })).toBe(true);
  const fixes = fc.record({ lat: degrees(90), lng: degrees(180) });
  fc.assert(fc.property(fixes, isWithinMargin), { seed: 1 });
});

test.each([null, {}, { lat: '1', lng: 1 }, { lat: 91, lng: 0 }, { lat: 0, lng: NaN }])(
  '%j is not a point',
  (value) => expect(isPoint(value)).toBe(false),
);
