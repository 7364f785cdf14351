import {createBrowserServices} from '../../platform/web/browserServices';
import type {PhoneServices} from '../../src/services';
import type {KeyValueStore} from '../../src/services/keyValueStore';
import {conditions, type Conditions} from '../conditions';
import {createFrameLink} from '../standIns/frameLink';
import {createLocalEntitlements} from '../standIns/localEntitlements';

const failingOnDemand = (storage: KeyValueStore): KeyValueStore => ({
  getAllKeys: () => storage.getAllKeys(),
  getItem: key => storage.getItem(key),
  setMany: entries =>
    conditions.getState().failWrites
      ? Promise.reject(new Error('Writes are set to fail'))
      : storage.setMany(entries),
});

function applyTextSize({largeText}: Conditions) {
  document.documentElement.style.fontSize = largeText ? '130%' : '';
}

/** Sets a frame up as a device: the browser's own services, and the stand-ins that both devices share. */
export function setUpDevice(store: string): PhoneServices {
  applyTextSize(conditions.getState());
  conditions.subscribe(applyTextSize);

  const services = createBrowserServices(store);
  return {
    ...services,
    storage: failingOnDemand(services.storage),
    link: createFrameLink(),
    entitlements: createLocalEntitlements(services.storage),
  };
}
