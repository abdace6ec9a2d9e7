import { screen, within } from '@testing-library/react-native';

import {
  copyToClipboard,
  fillFields,
  getFieldError,
  getResultText,
  pressButton,
  renderTool,
  selectOption,
} from '@/tests/toolScreen';

import { ElementCell } from './ElementCell';

jest.mock('./ElementCell', () => ({
  ElementCell: jest.fn(jest.requireActual('./ElementCell').ElementCell),
}));

describe('the periodic table', () => {
  beforeEach(() => renderTool('periodic-table'));

  it('has a cell for each element', () => {
    expect(within(screen.getByTestId('periodic-table')).getAllByRole('button')).toHaveLength(118);
  });

  it('shows the details of a search result', () => {
    fillFields({ 'Search elements': 'Fe' });
    pressButton('Show Iron');
    const labels = ['Atomic number', 'Symbol', 'Atomic mass', 'Group', 'Period', 'Category'];
    expect(labels.map(getResultText)).toEqual([
      '26',
      'Fe',
      '55.845 u',
      '8',
      '4',
      'Transition metal',
    ]);
  });

  it('copies the details of a pressed cell', async () => {
    pressButton('Iron, Fe, 26, Transition metal');
    expect(await copyToClipboard()).toContain(
      'Iron (Fe)\nAtomic number: 26\nAtomic mass: 55.845 u',
    );
  });

  it('says when nothing matches', () => {
    fillFields({ 'Search elements': 'kryptonite' });
    expect(screen.getByText(/No element found/)).toBeOnTheScreen();
  });

  it('renders no cell while the query changes', () => {
    jest.mocked(ElementCell).mockClear();
    fillFields({ 'Search elements': 'gold' });
    expect(ElementCell).not.toHaveBeenCalled();
  });
});

describe('the molar mass tool', () => {
  beforeEach(() => renderTool('molar-mass'));

  it('opens on water', () => {
    expect(getResultText('Molar mass')).toBe('18.015 g/mol');
  });

  it('calculates a hydrate', () => {
    fillFields({ Formula: 'CuSO4·5H2O' });
    expect(getResultText('Molar mass')).toBe('249.68 g/mol');
  });

  it('shows the mass percent', () => {
    expect(screen.getByText('88.81')).toBeOnTheScreen();
  });

  it('names an unknown symbol under the field', () => {
    fillFields({ Formula: 'Xy2O' });
    expect(getFieldError('substance')).toBe('“Xy” is not an element symbol');
  });

  it('says that a charge is left out', () => {
    fillFields({ Formula: 'SO4²⁻' });
    expect(screen.getByText(/The charge is left out/)).toBeOnTheScreen();
  });

  it('converts 100 g of water to moles', () => {
    selectOption('To moles');
    expect(getResultText('Moles')).toBe('5.5509 mol');
  });

  it('converts 2 mol of water to grams and particles', () => {
    selectOption('To grams');
    expect(['Grams', 'Particles'].map(getResultText)).toEqual(['36.03 g', '1.204E24']);
  });
});
