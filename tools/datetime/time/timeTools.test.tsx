import { fireEvent, screen } from '@testing-library/react-native';

import { flushPendingWork, restartApp } from '@/tests/renderApp';
import {
  fillFields,
  getFieldError,
  getResultText,
  pickOption,
  pressButton,
  renderTool,
  selectOption,
} from '@/tests/toolScreen';

describe('time interval', () => {
  it('opens on 22:30 to 06:15 with a break of 30 minutes', async () => {
    await renderTool('time-interval');
    expect(getResultText('Total time')).toBe('7 h 15 min');
    expect(getResultText('Decimal hours')).toBe('7.25 h');
  });

  it('shows a note for an overnight interval', async () => {
    await renderTool('time-interval');
    expect(screen.getByText(/runs over midnight/)).toBeOnTheScreen();
  });

  it('shows an error under a break that exceeds the interval', async () => {
    await renderTool('time-interval');
    fillFields({ 'End time': '10:45 pm' });
    expect(getFieldError('breakMinutes')).toBe('The break is longer than the interval');
  });

  it('measures several days', async () => {
    await renderTool('time-interval');
    selectOption('Several days');
    fillFields({ 'Start date': '2027-03-27', 'End date': '2027-03-30' });
    expect(getResultText('Total time')).toBe('55 h 15 min');
  });

  it('subtracts a duration after its sign is changed', async () => {
    await renderTool('time-interval');
    selectOption('Sum');
    fillFields({ 'Duration 1': '1:30', 'Duration 2': '20 min', 'Duration 3': '2.5 h' });
    pressButton('Change sign of Duration 2');
    expect(getResultText('Total time')).toBe('3 h 40 min');
  });

  it('keeps a picked time when the hour cycle of the device changes', async () => {
    const { storage } = await renderTool('time-interval', { calendar: { uses24hourClock: false } });
    pressButton('Pick End time');
    fireEvent.press(screen.getByText('PM'));
    pressButton('Set time');
    expect(screen.getByLabelText('End time')).toHaveDisplayValue('6:15 PM');

    await restartApp({ route: '/tools/time-interval', storage });
    await flushPendingWork();
    expect(screen.getByLabelText('End time')).toHaveDisplayValue('18:15');
  });
});

describe('time zones', () => {
  const renderInNewYork = () =>
    renderTool('time-zones', { calendar: { timeZone: 'America/New_York' } });

  it('converts 09:00 from the zone of the device', async () => {
    await renderInNewYork();
    fillFields({ Date: '2027-03-20' });
    expect(getResultText('Local times')).toBe(
      'London 13:00 (UTC+0)\nKathmandu 18:45 (UTC+5:45)\nAuckland 02:00 next day (UTC+13)',
    );
  });

  it('shows a note for a skipped time', async () => {
    await renderInNewYork();
    fillFields({ Date: '2027-03-14', Time: '02:30' });
    expect(screen.getByText(/02:30 does not exist in New York.*is for 03:30/)).toBeOnTheScreen();
  });

  it('shows a note for a repeated time', async () => {
    await renderInNewYork();
    fillFields({ Date: '2027-11-07', Time: '01:30' });
    expect(
      screen.getByText(/01:30 happens twice in New York.*first time, at UTC−4/),
    ).toBeOnTheScreen();
  });

  it('converts the selected occurrence of a repeated time', async () => {
    await renderInNewYork();
    fillFields({ Date: '2027-11-07', Time: '01:30' });
    selectOption('Second time');
    expect(getResultText('Local times')).toContain('London 06:30');
  });

  it('restores the edited target list after a restart', async () => {
    const { storage } = await renderTool('time-zones');
    pickOption('Add city', 'Mumbai');
    pressButton('Remove London');
    pressButton('Remove Auckland');

    await restartApp({ route: '/tools/time-zones', storage });
    await flushPendingWork();
    expect(getResultText('Local times')).toBe(
      'Kathmandu 14:45 (UTC+5:45)\nMumbai 14:30 (UTC+5:30)',
    );
  });

  it.each([
    ['san francisco', 'San Francisco'],
    ['germany', 'Munich'],
    ['utc', 'UTC'],
  ])('finds a city for the query %j', async (query, expected) => {
    await renderInNewYork();
    pressButton('From');
    fillFields({ Search: query });
    expect(screen.getByRole('radio', { name: expected })).toBeOnTheScreen();
  });

  it('shows an error under a zone that the device rejects', async () => {
    await renderTool('time-zones', { calendar: { timeZone: 'Europe/Unknown' } });
    expect(getFieldError('sourceCity')).toMatch(/does not know the time zone Europe\/Unknown/);
  });
});
