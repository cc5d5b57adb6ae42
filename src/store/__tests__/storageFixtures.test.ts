import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FAKE_REGION } from '../../../dev/fakeSystem';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { createStores } from '../stores';

const FIXTURES_DIRECTORY = join(__dirname, 'fixtures');

// No value in a fixture is a default, so a field that falls back to its default fails the test.
const FIXTURES = readdirSync(FIXTURES_DIRECTORY).map((name) => ({
  name,
  valuesByKey: JSON.parse(readFileSync(join(FIXTURES_DIRECTORY, name), 'utf8')),
}));

async function loadPersistedStates(valuesByKey: object) {
  const storage = createMemoryStorage();
  for (const [key, value] of Object.entries(valuesByKey)) {
    await storage.setItem(key, JSON.stringify(value));
  }
  const services = { storage, getRegion: () => FAKE_REGION, clock: { getNow: () => 0 } };
  const { transientState, ...persistedStores } = await createStores(services);
  return Object.fromEntries(
    Object.entries(persistedStores).map(([key, store]) => [key, store.getState()]),
  );
}

it.each(FIXTURES)('loads every value of $name', async ({ valuesByKey }) => {
  expect(await loadPersistedStates(valuesByKey)).toMatchObject(valuesByKey);
});

it('has a fixture for every persisted store', async () => {
  const fixtureKeys = FIXTURES.flatMap(({ valuesByKey }) => Object.keys(valuesByKey));

  expect(fixtureKeys).toEqual(expect.arrayContaining(Object.keys(await loadPersistedStates({}))));
});
