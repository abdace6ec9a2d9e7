// Runs the tests that involve dates once per device time zone. Jest cannot change TZ within a run.
import { execSync } from 'node:child_process';

const TIME_ZONES = ['UTC', 'America/New_York', 'Europe/Berlin', 'Asia/Kolkata', 'Pacific/Auckland'];

const TEST_PATHS = [
  'lib/datetime',
  'tools/datetime',
  'lib/history/groupEntriesByDay',
  'lib/currency/captureDate',
  'lib/currency/validateLatestRates',
  'lib/finance/loan/scheduleCalendar',
];

for (const timeZone of TIME_ZONES) {
  console.log(`TZ=${timeZone}`);
  execSync(`npx jest ${TEST_PATHS.join(' ')}`, {
    env: { ...process.env, TZ: timeZone },
    stdio: 'inherit',
  });
}
