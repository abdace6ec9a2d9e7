import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { ChartCard } from '@/components/charts/ChartCard';

/** "is undefined" is the mathematical term, which messages use. */
const INVALID_TEXT_PATTERN = /NaN|Infinity|(?<!is |are )undefined|\[object /;
const LAYOUT = { x: 0, y: 0, width: 328, height: 220 };

/** Returns each invalid text or number in the JSON `value`. */
export function findInvalidOutput(value: unknown): string[] {
  if (typeof value === 'string') return INVALID_TEXT_PATTERN.test(value) ? [value] : [];
  if (typeof value === 'number') return Number.isFinite(value) ? [] : [String(value)];
  if (typeof value !== 'object' || value === null) return [];
  return Object.values(value).flatMap(findInvalidOutput);
}

function listHostElements() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
}

/** Returns the texts, styles and SVG attributes that the native views receive. */
function listNativeValues(): unknown[] {
  return listHostElements().flatMap(({ props }) => [
    props.style,
    ...Object.values(props)
      .flat()
      .filter((value) => typeof value !== 'object'),
  ]);
}

function layOutScreen(): void {
  const event = { nativeEvent: { layout: LAYOUT }, persist: jest.fn() };
  act(() => listHostElements().forEach(({ props }) => props.onLayout?.(event)));
}

/** Lays the screen out, touches each chart at `touchX` and copies each table. */
export async function findInvalidScreenOutput(touchX = 0): Promise<string[]> {
  layOutScreen();
  await act(async () => {
    screen.UNSAFE_queryAllByType(ChartCard).forEach(({ props }) => props.onTouch(touchX));
    screen.UNSAFE_root.findAllByProps({ label: 'Copy table' }, { deep: false }).forEach(
      ({ props }) => props.onPress(),
    );
  });
  const copiedTexts = jest.mocked(setStringAsync).mock.calls.splice(0);
  return findInvalidOutput([listNativeValues(), copiedTexts]);
}
