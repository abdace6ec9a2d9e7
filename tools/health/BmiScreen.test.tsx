import { screen } from '@testing-library/react-native';

import { getResultText, pickOption, renderTool } from '@/tests/toolScreen';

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
  expect(getResultText('Healthy weight for this height')).toBe('56.7 kg – 76.3 kg');
});

it('opens with US units on a US device', async () => {
  await renderTool('bmi', { locale: { measurementSystem: 'us' } });
  expect(getResultText('Healthy weight for this height')).toBe('125.3 lb – 168.6 lb');
});

it('converts the height when feet and inches are chosen', async () => {
  await renderTool('bmi');
  pickOption('Height unit', 'Feet and inches');
  expect(screen.getByLabelText('Height (in)')).toHaveDisplayValue('8.8976');
});
