import { screen } from '@testing-library/react-native';

import {
  fillFields,
  getResultText,
  pickOption,
  pressButton,
  renderTool,
  selectOption,
} from '@/tests/toolScreen';

it.each([
  ['data-storage', '1 TB = 931.3225746155 GiB'],
  ['time', '1 wk = 168 h'],
  ['force', '1 lbf = 4.4482216153 N'],
  ['torque', '100 lbf·ft = 135.5817948331 N·m'],
  ['angle', '1 rad = 57.2957795131°'],
  ['acceleration', '1 g = 9.80665 m/s²'],
  ['cooking', '1 US cup = 236.5882365 mL'],
])('opens %s on %s', async (toolId, expected) => {
  await renderTool(toolId);
  expect(getResultText('Result')).toBe(expected);
});

it('takes degrees, minutes and seconds in one box each', async () => {
  await renderTool('angle');
  pickOption('From unit', 'Degrees, minutes, seconds');
  fillFields({ 'From (deg)': '12', 'From (min)': '30', 'From (sec)': '36' });
  expect(getResultText('Result')).toBe('12° 30′ 36″ = 12.51°');
});

describe('cooking', () => {
  it('converts 1½ cups of flour, entered with a chip, to grams', async () => {
    await renderTool('cooking');
    pickOption('To unit', 'Gram');
    selectOption('½');
    expect(getResultText('Result')).toBe('1½ US cup = 187.5 g');
  });

  it('lists spoons with their exact fraction', async () => {
    await renderTool('cooking');
    fillFields({ From: '1/3' });
    expect(getResultText('US tablespoon')).toBe('5.333 US tbsp (5⅓)');
  });

  it('weighs the selected ingredient', async () => {
    await renderTool('cooking');
    pickOption('All ingredients', 'Honey');
    expect(getResultText('Gram')).toBe('339 g');
  });

  it('resets the ingredient', async () => {
    await renderTool('cooking');
    pickOption('All ingredients', 'Honey');
    pressButton('Reset');
    expect(getResultText('Gram')).toBe('125 g');
  });
});

describe('shoe size', () => {
  it('opens on 260 mm for men', async () => {
    await renderTool('shoe-size');
    expect(['EU', 'UK', 'US'].map(getResultText)).toEqual(['41', '7.5', '8.5']);
  });

  it('adds a highlighted row for a size between two rows', async () => {
    await renderTool('shoe-size');
    selectOption('EU');
    fillFields({ 'EU size': '42' });
    expect(screen.getByLabelText('Foot (mm) 267, EU 42, UK 8.5, US 9.5')).toBeSelected();
  });

  it("states both ranges of children's UK sizes", async () => {
    await renderTool('shoe-size');
    selectOption('Children');
    selectOption('UK');
    fillFields({ 'UK size': '3' });
    expect(screen.getByRole('alert')).toHaveTextContent(
      'The chart covers UK sizes 4 to 13.5, then 1 to 2',
    );
  });

  it('states the range of foot lengths in the selected unit', async () => {
    await renderTool('shoe-size');
    pickOption('Foot length unit', 'Centimeter');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value between 21.5 cm and 32 cm');
  });

  it("keeps an adult's foot length out of the children's form", async () => {
    await renderTool('shoe-size');
    fillFields({ 'Foot length': '280' });
    selectOption('Children');
    expect(getResultText('EU')).toBe('26');
  });
});

describe('ring size', () => {
  it('opens on US 7', async () => {
    await renderTool('ring-size');
    expect(['Inner diameter', 'UK', 'Japan'].map(getResultText)).toEqual(['17.32 mm', 'N½', '14']);
  });

  it('says that the UK has no size for US 15', async () => {
    await renderTool('ring-size');
    fillFields({ 'US size': '15' });
    expect(getResultText('UK')).toBe('No size');
  });

  it('states the range in the selected system', async () => {
    await renderTool('ring-size');
    selectOption('ISO');
    fillFields({ 'ISO size': '90' });
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value between 37 and 77');
  });
});
