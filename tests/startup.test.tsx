import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { createHttpRatesSource } from '@/services/httpRatesSource';

import { renderApp } from './renderApp';

// It connects to the dev server.
jest.mock('@expo/metro-runtime', () => ({}));

const LAZY_MODULE_GROUPS = [
  {
    name: 'tool screen',
    pathPattern: /^\/tools\/\w+\/(?!metadata\.ts)/,
    example: '@/tools/finance/TipScreen',
  },
  {
    name: 'unit table',
    pathPattern: /^\/lib\/units\//,
    example: '@/lib/units/quantities/length',
  },
  {
    name: 'rates or other data file',
    pathPattern: /^\/assets\/data\//,
    example: '@/assets/data/bundledRates.json',
  },
  { name: 'axios module', pathPattern: /\/axios\//, example: 'axios' },
  { name: 'astronomy module', pathPattern: /\/astronomy-engine\//, example: 'astronomy-engine' },
  {
    name: 'date picker module',
    pathPattern: /\/react-native-paper-dates\//,
    example: 'react-native-paper-dates',
  },
  {
    name: 'time zone table',
    pathPattern: /\/@vvo\/tzdb\//,
    example: '@vvo/tzdb/raw-time-zones.json',
  },
];

/** Returns paths relative to the project root, with a leading slash. */
function listEvaluatedModules(): string[] {
  return Object.keys(require.cache).map((filePath) =>
    filePath.replace(process.cwd(), '').replaceAll('\\', '/'),
  );
}

/** In a development build, expo-router evaluates every route at start-up. */
function evaluateRoutes(): void {
  readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx'))
    .forEach((filePath) => jest.requireActual(`@/app/${filePath}`));
}

let startupModulePaths: string[];

beforeAll(async () => {
  await import('@/index');
  evaluateRoutes();
  await renderApp({ ratesSource: createHttpRatesSource('/usd.json') });
  screen.getByTestId('calculator-expression');
  startupModulePaths = listEvaluatedModules();
});

it.each(LAZY_MODULE_GROUPS)('evaluates no $name to reach the Calculator', ({ pathPattern }) => {
  expect(startupModulePaths.filter((filePath) => pathPattern.test(filePath))).toEqual([]);
});

// Without these cases, a pathPattern that matches no file would pass the cases above.
it.each(LAZY_MODULE_GROUPS)('detects the evaluation of $example', ({ pathPattern, example }) => {
  jest.requireActual(example);

  expect(listEvaluatedModules()).toContainEqual(expect.stringMatching(pathPattern));
});
