import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillFields,
  getFieldError,
  getResultText,
  pickOption,
  pressButton,
  renderTool,
  selectOption,
} from '@/tests/toolScreen';

const US_DEVICE = { locale: { measurementSystem: 'us' } };

describe('bmi', () => {
  it('shows 22.9 for 175 cm and 70 kg', async () => {
    await renderTool('bmi');
    expect(getResultText('BMI')).toBe('22.9');
  });

  it('names the band on the scale', async () => {
    await renderTool('bmi');
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'A BMI of 22.9 is in the band Normal weight',
    );
  });

  it('shows the healthy weight range', async () => {
    await renderTool('bmi');
    expect(getResultText('Healthy weight for this height')).toBe('56.6 kg – 76.4 kg');
  });

  it('opens with US units on a US device', async () => {
    await renderTool('bmi', US_DEVICE);
    expect(getResultText('Healthy weight for this height')).toBe('125 lb – 168.9 lb');
  });

  it('converts the height when feet and inches are chosen', async () => {
    await renderTool('bmi');
    pickOption('Height unit', 'Feet and inches');
    expect(screen.getByLabelText('Height (in)')).toHaveDisplayValue('8.8976');
  });

  it('rejects 5.11 ft, which may mean 5 ft 11 in', async () => {
    await renderTool('bmi', US_DEVICE);
    fillFields({ 'Height (ft)': '5.11', 'Height (in)': '' });
    expect(getFieldError('height')).toBe('Enter feet and inches in separate boxes');
  });

  it('accepts decimals in the inches and the pounds', async () => {
    await renderTool('bmi', US_DEVICE);
    fillFields({ 'Height (in)': '10.5', Weight: '160.5' });
    expect(getResultText('BMI')).toBe('22.7');
  });
});

describe('body-fat', () => {
  it('shows 20.1% for the example', async () => {
    await renderTool('body-fat');
    expect(getResultText('Body fat')).toBe('20.1%');
  });

  it('has no hip field for a man', async () => {
    await renderTool('body-fat');
    expect(screen.queryByLabelText('Hip')).toBeNull();
  });

  it('uses the hip for a woman', async () => {
    await renderTool('body-fat');
    selectOption('Woman');
    fillFields({ Height: '165', Waist: '75', Neck: '33', Hip: '98' });
    expect(getResultText('Body fat')).toBe('28.4%');
  });

  it('splits a weight into fat and lean mass', async () => {
    await renderTool('body-fat');
    fillFields({ Weight: '80' });
    expect([getResultText('Fat mass'), getResultText('Lean mass')]).toEqual(['16.1 kg', '63.9 kg']);
  });

  it('marks a waist that is not above the neck', async () => {
    await renderTool('body-fat');
    fillFields({ Waist: '38' });
    expect(getFieldError('waist')).toBe('The waist must be larger than the neck');
  });

  it('states the height limits in feet and inches', async () => {
    await renderTool('body-fat', US_DEVICE);
    fillFields({ 'Height (ft)': '9' });
    expect(getFieldError('height')).toBe('Enter a value between 1 ft 7.69 in and 8 ft 11 in');
  });
});

describe('calories-burned', () => {
  it('shows 525 kcal for an hour of jogging at 70 kg', async () => {
    await renderTool('calories-burned');
    expect(getResultText('Calories burned')).toBe('525 kcal');
  });

  it('finds an activity by another name', async () => {
    await renderTool('calories-burned');
    pressButton('Activity');
    fillFields({ Search: 'jump rope' });
    selectOption('Skipping rope');
    expect(getResultText('Calories burned')).toBe('770 kcal');
  });
});

describe('water-intake', () => {
  it.each([
    ['Water per day', '2.8 L'],
    ['US cups', '12'],
    ['EFSA for men, food included', '2.5 L'],
  ])('shows %s as %s for the example', async (label, expected) => {
    await renderTool('water-intake');
    expect(getResultText(label)).toBe(expected);
  });

  it('treats an empty exercise field as 0', async () => {
    await renderTool('water-intake');
    fillFields({ Weight: '60', Exercise: '' });
    expect(getResultText('Water per day')).toBe('2.1 L');
  });

  it('warns above 5 L', async () => {
    await renderTool('water-intake');
    fillFields({ Weight: '150' });
    expect(screen.getByText(/Too much water is harmful/)).toBeOnTheScreen();
  });
});

describe('target-heart-rate', () => {
  it.each([
    ['Maximum heart rate', '180 bpm'],
    ['Zone 3, Moderate, 70–80%', '144–156 bpm'],
  ])('shows %s as %s for the example', async (label, expected) => {
    await renderTool('target-heart-rate');
    expect(getResultText(label)).toBe(expected);
  });

  it('marks a resting rate at the maximum', async () => {
    await renderTool('target-heart-rate');
    fillFields({ 'Resting heart rate': '180' });
    expect(getFieldError('restingBpm')).toBe(
      'The resting rate must be below the maximum for this age, 180 bpm',
    );
  });
});

describe('blood-alcohol', () => {
  it.each([
    ['Estimated blood alcohol', '0.047%'],
    ['Per mille', '0.47‰'],
  ])('shows %s as %s for the example', async (label, expected) => {
    await renderTool('blood-alcohol');
    expect(getResultText(label)).toBe(expected);
  });

  it('adds a glass of wine in two presses', async () => {
    await renderTool('blood-alcohol');
    pressButton('Add drink');
    fireEvent.press(screen.getAllByRole('radio', { name: 'Wine' })[1]);
    expect(getResultText('Estimated blood alcohol')).toBe('0.073%');
  });

  it('keeps the count when the drink type changes', async () => {
    await renderTool('blood-alcohol');
    selectOption('Spirit');
    expect(screen.getByLabelText('Count 1')).toHaveDisplayValue('3');
  });

  it('marks a strength above 100%', async () => {
    await renderTool('blood-alcohol');
    fillFields({ 'Strength 1': '101' });
    expect(getFieldError('strengthPercent')).toMatch(/^Enter a value between 0.* and 100/);
  });

  it.each([
    ['valid', '80'],
    ['invalid', ''],
  ])('shows the disclaimer with %s input', async (_validity, weight) => {
    await renderTool('blood-alcohol');
    fillFields({ Weight: weight });
    expect(screen.getByText(/An estimate, not a fitness-to-drive test/)).toBeOnTheScreen();
  });

  it('warns that alcohol may remain at an estimate of 0', async () => {
    await renderTool('blood-alcohol');
    fillFields({ 'Time since first drink': '12' });
    expect(screen.getByText('Alcohol may still be in your blood')).toBeOnTheScreen();
  });

  it('warns of a life-threatening estimate', async () => {
    await renderTool('blood-alcohol');
    fillFields({ 'Count 1': '15' });
    expect(screen.getByText(/Get emergency help/)).toBeOnTheScreen();
  });
});

it.each([
  ['body-fat', 'Waist', '35.5'],
  ['calories-burned', 'Weight', '155'],
  ['water-intake', 'Weight', '155'],
  ['blood-alcohol', 'Volume 1', '12'],
])('opens %s with its %s in US units on a US device', async (toolId, label, expected) => {
  await renderTool(toolId, US_DEVICE);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(expected);
});
