import { createHistoryEntry } from '@/tests/createHistoryEntry';

import { formatDayTitle, groupEntriesByDay } from './groupEntriesByDay';

// A date-time string without an offset is read in the local time zone.
const today = new Date('2027-01-08T00:10');

function createEntryAt(localTime: string) {
  return createHistoryEntry({ id: localTime, createdAt: new Date(localTime).toISOString() });
}

function getTitledSections(entries) {
  return groupEntriesByDay(entries).map(({ key, data }) => ({
    title: formatDayTitle(key, today),
    data,
  }));
}

it.each([
  ['2027-01-08T00:00', 'Today'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-07T00:00', 'Yesterday'],
  ['2027-01-06T23:59', 'Wednesday, January 6'],
  ['2026-12-31T12:00', 'December 31, 2026'],
  ['2027-01-09T08:00', 'Saturday, January 9'],
])('titles the section of %s "%s"', (localTime, expected) => {
  expect(getTitledSections([createEntryAt(localTime)])[0].title).toBe(expected);
});

it('keeps the order of the entries', () => {
  const entries = ['2027-01-08T00:05', '2027-01-07T18:00', '2027-01-07T09:00'].map(createEntryAt);

  expect(getTitledSections(entries)).toMatchObject([
    { title: 'Today', data: [entries[0]] },
    { title: 'Yesterday', data: [entries[1], entries[2]] },
  ]);
});

it('makes one section per day after the device clock was set back', () => {
  const entries = ['2027-01-07T18:00', '2027-01-08T00:05', '2027-01-07T09:00'].map(createEntryAt);

  expect(getTitledSections(entries).map(({ title }) => title)).toEqual(['Yesterday', 'Today']);
});
