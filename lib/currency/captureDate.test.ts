import { execFileSync } from 'node:child_process';

import { isCaptureDateStale } from './captureDate';

it.each([
  [new Date(2026, 9, 29, 23, 59), false],
  [new Date(2026, 9, 30, 0, 0), true],
  [new Date(2020, 0, 1), false],
])('on %p, rates of 2026-09-29 are stale: %p', (today, expected) => {
  expect(isCaptureDateStale('2026-09-29', today)).toBe(expected);
});

// A Jest test cannot change the time zone of its own process.
it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('keeps the day in the zone %s', (timeZone) => {
  const script = "require('./captureDate').formatCaptureDate('2026-09-29', 'dmy')";

  const actual = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });

  expect(actual.trim()).toBe('29 Sep 2026');
});
