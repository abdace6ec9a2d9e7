import { screen } from '@testing-library/react-native';

import { SvgLabel } from '@/components/charts/SvgLabel';
import { fireLayout } from '@/tests/chartActions';
import {
  copyToClipboard,
  fillFields,
  getFieldError,
  getResultText,
  pickOption,
  renderTool,
  selectOption,
} from '@/tests/toolScreen';

function getDrawingLabels(summary: string): string[] {
  const drawing = screen.getByLabelText(summary);
  fireLayout(drawing);
  return drawing.findAllByType(SvgLabel).map(({ props }) => props.children);
}

it.each([
  ['shapes-2d', { Area: '28 cm²', Perimeter: '24 cm' }],
  ['bodies-3d', { Volume: '37.6991118431 cm³', 'Surface area': '75.3982236862 cm²' }],
  ['pythagorean', { 'Hypotenuse c': '5 cm' }],
  ['triangle-solver', { Area: '84 cm²', Inradius: '4 cm', Circumradius: '8.125 cm' }],
  ['circle', { Area: '78.5398163397 cm²', Circumference: '31.4159265359 cm' }],
  ['rectangle', { Area: '48 cm²', Perimeter: '28 cm', Diagonal: '10 cm' }],
  ['cube', { Volume: '27 cm³', 'Surface area': '54 cm²', 'Space diagonal': '5.1961524227 cm' }],
  ['sphere', { Volume: '33.5103216383 cm³', 'Surface area': '50.2654824574 cm²' }],
  [
    'cylinder',
    {
      Volume: '282.7433388231 cm³',
      'Surface area': '245.04422698 cm²',
      'Volume in liters': '0.2827433388 L',
    },
  ],
])('opens %s on its example', async (toolId, expected) => {
  await renderTool(toolId);
  expect(Object.keys(expected).map(getResultText)).toEqual(Object.values(expected));
});

it('shows the perimeter of an ellipse', async () => {
  await renderTool('shapes-2d');
  selectOption('Ellipse');
  expect(getResultText('Perimeter')).toBe('25.5269988634 cm');
});

describe('triangle solver', () => {
  beforeEach(() => renderTool('triangle-solver'));

  it('lists the rounded angles in the result panel', () => {
    expect(screen.getByText('A ≈ 53.13°, B ≈ 59.49°, C ≈ 67.38°')).toBeOnTheScreen();
  });

  it('copies a listed value without grouping or unit', async () => {
    fillFields({ 'Side a': '13000', 'Side b': '14000', 'Side c': '15000' });
    expect(await copyToClipboard('Circumradius: 8,125 cm')).toBe('8125');
  });

  it('shows both SSA solutions', () => {
    selectOption('SSA');
    expect(getResultText('Angle B')).toMatch(/^49\.886\d*° or 130\.113[5-9]\d*°$/);
  });

  it('shows one SSA solution in the tangent case', () => {
    selectOption('SSA');
    fillFields({ 'Side a': '4', 'Angle A': '30' });
    expect(getResultText('Angle B')).toBe('90°');
  });

  it('shows the error under the side that is too long', () => {
    fillFields({ 'Side a': '1', 'Side b': '2', 'Side c': '3' });
    expect(getFieldError('sideC')).toBe('This side must be shorter than the other two together');
  });
});

describe('rectangle', () => {
  beforeEach(() => renderTool('rectangle'));

  it('shows the area in the selected unit', () => {
    pickOption(/^Show area in/, 'Square meter');
    expect(getResultText('Area')).toBe('0.0048 m²');
  });

  it('copies the area', async () => {
    expect(await copyToClipboard()).toBe('48');
  });

  it('names the dimensions in the drawing while an input is invalid', () => {
    fillFields({ Length: '' });
    const actual = getDrawingLabels('Rectangle with the names of its dimensions');
    expect(actual).toEqual(['Length', 'Width', 'Diagonal']);
  });

  it('labels the dimensions in the drawing', () => {
    const actual = getDrawingLabels('Rectangle: Length = 8 cm, Width = 6 cm, Diagonal = 10 cm');
    expect(actual).toEqual(['l = 8 cm', 'w = 6 cm', 'd = 10 cm']);
  });
});
