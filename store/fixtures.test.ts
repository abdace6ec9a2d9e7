import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createMemoryStorage } from '@/tests/createMemoryStorage';
import { loadStore } from '@/tests/loadStore';

// A fixture is the storage item of a released version, named <slice>.v<version>.json. Never edit one.
const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');
const fixtureFileNames = readdirSync(FIXTURE_DIRECTORY);

it.each(fixtureFileNames)('loads every value of %s', async (fileName) => {
  const [sliceName] = fileName.split('.');
  const json = readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
  const storage = createMemoryStorage({ [`persist:${sliceName}`]: json });

  const { store } = await loadStore({ storage });

  expect(store.getState()).toHaveProperty(sliceName, JSON.parse(json));
});

it('has a fixture for the current version of every persisted slice', async () => {
  const { store } = await loadStore();

  const missingFileNames = Object.entries(store.getState())
    .flatMap(([sliceName, state]) =>
      '_persist' in state ? `${sliceName}.v${state._persist.version}.json` : [],
    )
    .filter((fileName) => !fixtureFileNames.includes(fileName));

  expect(missingFileNames).toEqual([]);
});
