import { screen } from '@testing-library/react-native';

import { flushPendingWork, renderApp, restartApp } from '@/tests/renderApp';
import {
  copyToClipboard,
  fillFields,
  getResultText,
  pickOption,
  pressButton,
  selectOption,
  toggleSwitch,
} from '@/tests/toolScreen';

const COMMA_LOCALE = { decimalSeparator: ',' };

async function openWireSizeFromSearch(locale = {}) {
  const app = await renderApp({ route: '/tools', locale });
  fillFields({ 'Search tools': 'cable' });
  await flushPendingWork();
  pressButton(/^Wire size/);
  await flushPendingWork();
  return app;
}

/** The drop on 6 AWG is 2 × 32 A × 150 ft × 0.491 Ω/kft. On 8 AWG it would be 3.11%. */
function enterCarCharger() {
  fillFields({ Voltage: '240', Current: '32', 'One-way length': '150' });
  toggleSwitch('Continuous load');
}

/** The drop on 6 AWG is √3 × 31.5 A × 205.05 ft × 0.491 Ω/kft. On 8 AWG it would be 2.18%. */
function enterThreePhaseFeeder() {
  selectOption('3-phase');
  fillFields({ Voltage: '400', Current: '31,5', 'One-way length': '62,5', 'Drop limit': '1,5' });
  pickOption('One-way length unit', 'Meter');
}

describe('sizing a wire in feet, in the dot format', () => {
  beforeEach(async () => {
    await openWireSizeFromSearch();
    enterCarCharger();
  });

  it('shows the size and its voltage drop', () => {
    expect(['Wire size', 'Actual drop'].map(getResultText)).toEqual(['6 AWG', '4.714 V (1.96%)']);
  });

  it('allows a smaller wire at a higher drop limit', () => {
    fillFields({ 'Drop limit': '3.5' });
    expect(getResultText('Wire size')).toBe('8 AWG');
  });

  it('copies the size', async () => {
    expect(await copyToClipboard()).toBe('6 AWG');
  });
});

describe('sizing a wire in meters, in the comma format', () => {
  let app: Awaited<ReturnType<typeof renderApp>>;

  beforeEach(async () => {
    app = await openWireSizeFromSearch(COMMA_LOCALE);
    enterThreePhaseFeeder();
  });

  it('shows the voltage drop', () => {
    expect(getResultText('Actual drop')).toBe('5,493 V (1,37%)');
  });

  it('copies the metric size with the gauge', async () => {
    expect(await copyToClipboard()).toBe('6 AWG or 16 mm²');
  });

  it('says which three-phase voltage to enter', () => {
    expect(screen.getByText(/^Enter the line-to-line voltage/)).toBeOnTheScreen();
  });

  it('restores the inputs after a restart', async () => {
    await restartApp({ route: '/tools/wire-size', locale: COMMA_LOCALE, storage: app.storage });
    await flushPendingWork();
    expect(getResultText('Wire size')).toBe('6 AWG or 16 mm²');
  });
});
