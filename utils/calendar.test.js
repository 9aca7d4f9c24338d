import { execFileSync } from 'node:child_process';

// Jest hands its tests a copy of `process.env`, so only another process can change its time zone.
const SCRIPT = `
  import { allowanceOn, withUse } from './utils/allowance.js';
  import { localDay } from './utils/calendar.js';

  let usage = [];
  const seen = JSON.parse(process.argv[1]).map(([zone, instant]) => {
    process.env.TZ = zone;
    const day = localDay(new Date(instant));
    const { left } = allowanceOn(usage, 'impulse', day, false);
    usage = withUse(usage, 'impulse', day, false);
    return [day, left];
  });
  console.log(JSON.stringify(seen));
`;

/** Spends a check at each moment. A row is a zone, an instant, its day and the uses found left. */
function expectDays(rows) {
  const moments = JSON.stringify(rows.map((row) => row.slice(0, 2)));
  const seen = execFileSync(process.execPath, ['--input-type=module', '-e', SCRIPT, moments]);
  expect(JSON.parse(seen)).toEqual(rows.map((row) => row.slice(2)));
}

test('uses come back at local midnight, and not at midnight in UTC', () => {
  expectDays([
    ['Asia/Seoul', '2026-12-30T23:59:59Z', '2026-12-31', 3],
    ['Asia/Seoul', '2026-12-31T00:00:00Z', '2026-12-31', 2],
    ['Asia/Seoul', '2026-12-31T14:59:59.999Z', '2026-12-31', 1],
    ['Asia/Seoul', '2026-12-31T15:00:00Z', '2027-01-01', 3],
  ]);
});

test('midnight may fall off the hour', () => {
  expectDays([
    ['Asia/Kathmandu', '2028-02-28T18:14:59Z', '2028-02-28', 3],
    ['Asia/Kathmandu', '2028-02-28T18:15:00Z', '2028-02-29', 3],
  ]);
});

test('the day that the clocks go forward lasts 23 hours', () => {
  expectDays([
    ['America/New_York', '2027-03-14T05:00:00Z', '2027-03-14', 3],
    ['America/New_York', '2027-03-15T03:59:59Z', '2027-03-14', 2],
    ['America/New_York', '2027-03-15T04:00:00Z', '2027-03-15', 3],
  ]);
});

test('the day that the clocks go back lasts 25 hours', () => {
  expectDays([
    ['America/New_York', '2027-11-07T04:00:00Z', '2027-11-07', 3],
    ['America/New_York', '2027-11-08T04:00:00Z', '2027-11-07', 2],
    ['America/New_York', '2027-11-08T05:00:00Z', '2027-11-08', 3],
  ]);
});

test('where the clocks change at midnight, the day still turns exactly once', () => {
  expectDays([
    ['America/Santiago', '2024-04-07T02:59:59Z', '2024-04-06', 3],
    ['America/Santiago', '2024-04-07T03:00:00Z', '2024-04-06', 2],
    ['America/Santiago', '2024-04-07T04:00:00Z', '2024-04-07', 3],
    ['America/Santiago', '2024-09-08T03:59:59Z', '2024-09-07', 3],
    ['America/Santiago', '2024-09-08T04:00:00Z', '2024-09-08', 3],
  ]);
});

test('a new time zone keeps the count on the same date, and resets it on another', () => {
  expectDays([
    ['Asia/Seoul', '2027-01-06T03:00:00Z', '2027-01-06', 3],
    ['Europe/Paris', '2027-01-06T03:00:00Z', '2027-01-06', 2],
    ['Pacific/Honolulu', '2027-01-06T03:00:00Z', '2027-01-05', 3],
    ['Pacific/Honolulu', '2027-01-06T10:00:00Z', '2027-01-06', 3],
    ['Pacific/Kiritimati', '2027-01-06T10:00:00Z', '2027-01-07', 3],
  ]);
});
