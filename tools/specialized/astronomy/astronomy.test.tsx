import { screen } from '@testing-library/react-native';

import {
  fillFields,
  getFieldError,
  getResultText,
  pickOption,
  renderTool,
  selectOption,
} from '@/tests/toolScreen';

async function renderMode(modeLabel: string, options = {}) {
  await renderTool('astronomy', options);
  selectOption(modeLabel);
}

describe('weight and age', () => {
  it('opens with 70 kg on Mars', async () => {
    await renderTool('astronomy');
    expect(getResultText('Weight on Mars')).toBe('26.5 kg');
  });

  it('converts 30 Earth years to Mars years', async () => {
    await renderMode('Age');
    expect(getResultText('Age in Mars years')).toBe('15.95');
  });
});

describe('sun', () => {
  it('shows sunrise and sunset in London at midsummer', async () => {
    await renderMode('Sun');
    fillFields({ Date: '2027-06-21' });
    expect([getResultText('Sunrise'), getResultText('Sunset')]).toEqual(['04:43', '21:21']);
  });

  it.each([
    ['2027-06-21', 'Polar day'],
    ['2027-12-21', 'Polar night'],
  ])('calls %s at 78° N a %s', async (date, expected) => {
    await renderMode('Sun');
    fillFields({ Latitude: '78° N', Date: date });
    expect(getResultText('No sunrise or sunset')).toBe(expected);
  });

  it('shows coordinates in the comma format', async () => {
    await renderMode('Sun', { locale: { decimalSeparator: ',' } });
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('51,5074');
  });

  it.each(['.', ','])(
    'splits a pasted pair with the decimal separator %j',
    async (decimalSeparator) => {
      await renderMode('Sun', { locale: { decimalSeparator } });
      fillFields({ Latitude: '40.7128, -74.0060' });
      expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('40.7128');
      expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-74.0060');
    },
  );

  it('rejects a pair that is typed key by key', async () => {
    await renderMode('Sun');
    fillFields({ Latitude: '48.85, 2.' });
    fillFields({ Latitude: '48.85, 2.3' });
    expect(getFieldError('coordinates')).toBe('Enter only the latitude here');
  });

  it.each([
    ['-74', 1],
    ['-8', 0],
  ])(
    'shows for the longitude %s on London time %i time zone warnings',
    async (longitude, expected) => {
      await renderMode('Sun');
      fillFields({ Longitude: longitude });
      expect(screen.queryAllByText(/time zone is far from this longitude/)).toHaveLength(expected);
    },
  );

  it.each(['1699-12-31', '2200-01-01'])('rejects the date %s', async (date) => {
    await renderMode('Sun');
    fillFields({ Date: date });
    expect(getFieldError('date')).toBe('Enter a year from 1700 to 2199');
  });
});

describe('moon', () => {
  it.each([
    ['UTC', '22 Jan 2027, 12:17'],
    ['Pacific/Auckland', '23 Jan 2027, 01:17'],
  ])('shows the next full moon in %s', async (timeZone, expected) => {
    await renderMode('Moon', { calendar: { timeZone } });
    fillFields({ Date: '2027-01-08' });
    expect(getResultText('Next full moon')).toBe(expected);
  });
});

describe('distance', () => {
  it('shows the distance to Mars on a date', async () => {
    await renderMode('Distance');
    fillFields({ Date: '2027-06-21' });
    expect(getResultText('Astronomical units')).toBe('1.495 au');
  });

  it('shows the light travel time of 1 au', async () => {
    await renderMode('Distance');
    pickOption('From Earth to', 'Another distance');
    expect(getResultText('Light travel time')).toBe('8.317 min');
  });
});

describe('orbital period and escape velocity', () => {
  it('shows the period of an orbit 400 km above Earth', async () => {
    await renderMode('Orbital period');
    expect(getResultText('Orbital period')).toBe('92.6 min');
  });

  it('shows the escape velocity of Earth', async () => {
    await renderMode('Escape velocity');
    expect(getResultText('Escape velocity')).toBe('11.2 km/s');
  });

  it('doubles the escape velocity for four Earth masses', async () => {
    await renderMode('Escape velocity');
    pickOption('Celestial body', 'Another body');
    fillFields({ Mass: '4' });
    expect(getResultText('Escape velocity')).toBe('22.4 km/s');
  });
});
