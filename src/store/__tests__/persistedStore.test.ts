import { createMemoryStorage } from '../../../test/memoryStorage';
import { calendarPreferencesSchema } from '../calendarPreferences';
import { loadPersistedStore } from '../persistedStore';

function loadStore(storage) {
  return loadPersistedStore(storage, 'key', (values) => calendarPreferencesSchema.parse(values));
}

it('loads the state that was saved', async () => {
  const storage = createMemoryStorage();
  await (await loadStore(storage)).saveState({ hiddenCalendarIds: ['work'] });

  const store = await loadStore(storage);

  expect(store.getState().hiddenCalendarIds).toEqual(['work']);
});

it('resets only the invalid field', async () => {
  const key = JSON.stringify({ hiddenCalendarIds: 5, defaultEventCalendarId: 'home' });

  const store = await loadStore(createMemoryStorage({ key }));

  expect(store.getState()).toMatchObject({ hiddenCalendarIds: [], defaultEventCalendarId: 'home' });
});

it.each(['{"hidden', 'null', '5'])('uses the defaults if the stored text is %s', async (key) => {
  const store = await loadStore(createMemoryStorage({ key }));

  expect(store.getState().hiddenCalendarIds).toEqual([]);
});

it('rejects if the read fails, so that defaults never overwrite the stored state', async () => {
  const storage = {
    ...createMemoryStorage(),
    getItem: () => Promise.reject(new Error('Read failed')),
  };

  await expect(loadStore(storage)).rejects.toThrow('Read failed');
});
