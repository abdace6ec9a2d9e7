import { act, renderHook } from '@testing-library/react-native';

import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { useValueDescription } from './useValueDescription';

const mockFormatter = createDisplayFormatter({ decimals: 4, numberFormat: 'dot' });
jest.mock('@/hooks/useNumberFormatter', () => ({ useNumberFormatter: () => mockFormatter }));

function renderPreview(initialProps: string) {
  return renderHook((expression: string) => useValueDescription(expression, 'deg')?.secondaryText, {
    initialProps,
  });
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['Date'] });
  // Every function call then uses up a time slice.
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 1000));
});

afterEach(() => jest.restoreAllMocks());

it('finishes a slow preview in later time slices', () => {
  const { result } = renderPreview('√(4)+√(9)+√(16)');
  expect(result.current).toBeUndefined();

  act(() => jest.runAllTimers());

  expect(result.current).toBe('9');
});

it('hides the previous preview while the next is pending', () => {
  const { result, rerender } = renderPreview('√(25)+√(36)+√(49)');
  act(() => jest.runAllTimers());

  rerender('√(64)+√(81)+√(100)');

  expect(result.current).toBeUndefined();
});

it('abandons a pending preview when the expression changes', () => {
  const { result, rerender } = renderPreview('√(121)+√(144)+√(169)+√(196)+√(225)');

  rerender('√(256)+√(289)');
  act(() => jest.runAllTimers());

  expect(result.current).toBe('33');
});
