import { FAKE_REGION } from '../../../dev/fakeSystem';
import { createMemoryStorage } from '../../../test/memoryStorage';
import type { Region } from '../../lib/locale/region';
import type { KeyValueStorage } from '../../services/system';
import { createStores } from '../stores';

function createStoresInRegion(storage: KeyValueStorage, region: Partial<Region>) {
  const getRegion = () => ({ ...FAKE_REGION, ...region });
  return createStores({ storage, getRegion, clock: { getNow: () => 0 } });
}

it('keeps the regional defaults of the first launch after a change of region', async () => {
  const storage = createMemoryStorage();
  await createStoresInRegion(storage, { currencyCode: 'GBP', measurementSystem: 'uk' });

  const { settings } = await createStoresInRegion(storage, {
    currencyCode: 'EUR',
    measurementSystem: 'metric',
  });

  expect(settings.getState()).toMatchObject({ currency: 'GBP', unit: 'mi' });
});
