import {createLocalEntitlements} from '../../dev/standIns/localEntitlements';
import {createMemoryStore} from '../support/memoryStore';

test('a purchase unlocks that feature alone, and outlasts a restart', async () => {
  const storage = createMemoryStore();
  await createLocalEntitlements(storage).purchase('coaching');
  const {isUnlocked} = createLocalEntitlements(storage);
  expect([await isUnlocked('coaching'), await isUnlocked('themes')]).toEqual([
    true,
    false,
  ]);
});
