import { fireEvent, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { flushPendingWork, restartApp } from '@/tests/renderApp';
import {
  fillFields,
  getFieldError,
  getResultText,
  pressButton,
  renderTool,
  selectOption,
  toggleSwitch,
} from '@/tests/toolScreen';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2031-01-08T23:30') });
});

describe('age', () => {
  it("opens on the device's date", async () => {
    await renderTool('age');
    expect(screen.getByLabelText('Age on')).toHaveDisplayValue('08/01/2031');
  });

  it.each([
    ['1990-05-17', '2027-01-08', '36 years 7 months 22 days'],
    ['2000-02-29', '2027-02-28', '27 years'],
    ['2027-01-08', '1990-05-17', '36 years 7 months 22 days'],
  ])('shows the age from %s to %s', async (birthDate, referenceDate, expected) => {
    await renderTool('age');
    fillFields({ 'Date of birth': birthDate, 'Age on': referenceDate });
    expect(getResultText('Age')).toBe(expected);
  });

  it('shows the next birthday with its weekday', async () => {
    await renderTool('age');
    fillFields({ 'Age on': '2027-01-08' });
    expect(getResultText('Next birthday')).toBe('17 May 2027');
    expect(getResultText('Falls on')).toBe('Monday');
  });

  it('shows a greeting on the birthday', async () => {
    await renderTool('age');
    fillFields({ 'Age on': '2027-05-17' });
    expect(screen.getByText('Happy birthday!')).toBeOnTheScreen();
  });

  it('rejects a day that the month lacks', async () => {
    await renderTool('age');
    fillFields({ 'Date of birth': '31/04/1990' });
    expect(getFieldError('birthDate')).toBe('April 1990 has no day 31');
  });
});

describe('calendar sheet', () => {
  async function openBirthDateCalendar() {
    await renderTool('age');
    pressButton('Pick Date of birth');
    // The calendar renders its months only after it has been measured.
    const layoutEvent = { nativeEvent: { layout: { width: 360, height: 440 } } };
    within(screen.getByTestId('calendar'))
      .UNSAFE_getAllByType(View)
      .filter((view) => view.props.onLayout)
      .forEach((view) => fireEvent(view, 'layout', layoutEvent));
    await flushPendingWork();
  }

  it('enters the pressed day', async () => {
    await openBirthDateCalendar();
    // The month index in the test id starts at 0.
    fireEvent.press(screen.getByTestId('react-native-paper-dates-day-1990-4-31'));
    expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('31/05/1990');
  });

  it("enters the device's date for Today", async () => {
    await openBirthDateCalendar();
    pressButton('Today');
    expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('08/01/2031');
  });
});

describe('date difference', () => {
  it('shows the difference with its totals', async () => {
    await renderTool('date-difference');
    fillFields({ 'Start date': '2027-01-31', 'End date': '2027-03-01' });
    expect(getResultText('Difference')).toBe('1 month 1 day');
    expect(getResultText('In days')).toBe('29');
    expect(getResultText('In weeks')).toBe('4 weeks 1 day');
  });

  it('swaps reversed dates', async () => {
    await renderTool('date-difference');
    fillFields({ 'Start date': '2019-12-30', 'End date': '2019-07-31' });
    expect(getResultText('Difference')).toBe('4 months 30 days');
  });

  it('includes the end date after swapping', async () => {
    await renderTool('date-difference');
    fillFields({ 'Start date': '2027-03-01', 'End date': '2027-01-31' });
    toggleSwitch('Include end date');
    expect(getResultText('In days')).toBe('30');
  });
});

describe('add to date', () => {
  it('clamps to the end of the month', async () => {
    await renderTool('add-to-date');
    fillFields({ 'Start date': '2027-01-31' });
    expect(getResultText('Date')).toBe('28 Feb 2027');
  });

  it('subtracts workdays from a Sunday', async () => {
    await renderTool('add-to-date');
    selectOption('Workdays');
    selectOption('Subtract');
    fillFields({ 'Start date': '2027-01-10', 'Number of workdays': '5' });
    expect(getResultText('Date')).toBe('4 Jan 2027');
  });

  it("follows the device's date order", async () => {
    await renderTool('add-to-date', { locale: { languageTag: 'en-US' } });
    fillFields({ 'Start date': '01/02/2027' });
    expect(getResultText('Date')).toBe('Feb 2, 2027');
  });
});

describe('workdays', () => {
  async function renderJanuary(excludedDates) {
    const app = await renderTool('workdays');
    fillFields({ 'Start date': '2027-01-01', 'End date': '2027-01-31' });
    excludedDates.forEach((date, index) => {
      pressButton('Add excluded date');
      fillFields({ [`Excluded date ${index + 1}`]: date });
    });
    return app;
  }

  it('counts the workdays of a month', async () => {
    await renderJanuary([]);
    expect(getResultText('Workdays')).toBe('21');
  });

  it('shows how many excluded dates applied', async () => {
    await renderJanuary(['2027-01-01', '2027-01-02']);
    expect(getResultText('Workdays')).toBe('20');
    expect(getResultText('Excluded')).toBe('1 of 2');
  });

  it('counts a date again once its exclusion is removed', async () => {
    await renderJanuary(['2027-01-01', '2027-01-02']);
    pressButton('Remove excluded date 1');
    expect(getResultText('Workdays')).toBe('21');
  });

  it('restores excluded dates after a restart', async () => {
    const { storage } = await renderJanuary(['2027-01-01']);
    await restartApp({ route: '/tools/workdays', storage });
    expect(await screen.findByLabelText('Excluded date 1')).toHaveDisplayValue('2027-01-01');
  });

  it('swaps reversed dates', async () => {
    await renderTool('workdays');
    fillFields({ 'Start date': '2027-01-31', 'End date': '2027-01-01' });
    expect(getResultText('Workdays')).toBe('21');
  });
});

it.each([
  ['age', 'Date of birth'],
  ['date-difference', 'Start date'],
  ['workdays', 'Start date'],
])('shows a note in %s when %s is the later date', async (toolId, label) => {
  await renderTool(toolId);
  fillFields({ [label]: '2040-01-01' });
  expect(screen.getByText(/so the two were swapped/)).toBeOnTheScreen();
});
