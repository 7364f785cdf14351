import type {Entitlements} from '../../src/services/entitlements';
import type {KeyValueStore} from '../../src/services/keyValueStore';

const flagOf = (feature: string) => `entitlements/${feature}`;

/** A purchase only sets a flag in storage. */
export const createLocalEntitlements = (
  storage: KeyValueStore,
): Entitlements => ({
  isUnlocked: async feature =>
    (await storage.getItem(flagOf(feature))) !== null,
  purchase: id => storage.setMany({[flagOf(id)]: 'unlocked'}),
});
