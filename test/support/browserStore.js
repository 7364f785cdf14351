import {addToHistory} from '../../dev/sampleMatches';
import {createFixedWorkout} from '../../dev/standIns/fixedWorkout';
import {launch} from './device';
import {createMemoryStore} from './memoryStore';

/**
 * What a device has stored after these matches. Each of `played` is `{sport, rallies, ...form}`;
 * the last may be left in play.
 */
export async function storedAfter({history = [], played = [], settings = {}}) {
  const storage = createMemoryStore();
  await addToHistory(storage, history);
  const device = await launch({
    storage,
    workout: createFixedWorkout({access: () => 'granted'}),
  });
  Object.entries(settings).forEach(setting =>
    device.settings.change(...setting),
  );
  for (const {sport, rallies, ...form} of played) {
    await device.start(sport, form);
    device.play(rallies);
    await new Promise(setImmediate);
  }
  await device.app.saved();
  return storage.data;
}

/** Puts stored data where AsyncStorage keeps it in a browser, with no app running. */
export async function putInBrowser(page, store, data) {
  await page.route(
    '**/blank',
    route =>
      route.fulfill({
        contentType: 'text/html',
        body: '<link rel="icon" href="data:,">',
      }),
    {times: 1},
  );
  await page.goto('/blank');
  await page.evaluate(
    ([name, entries]) =>
      new Promise(resolve => {
        const opening = indexedDB.open(name, 1);
        opening.onupgradeneeded = () =>
          opening.result.createObjectStore('entries');
        opening.onsuccess = () => {
          const transaction = opening.result.transaction(
            'entries',
            'readwrite',
          );
          transaction.objectStore('entries').clear();
          entries.forEach(([key, text]) =>
            transaction.objectStore('entries').put(text, key),
          );
          transaction.oncomplete = resolve;
        };
      }).then(() => {}),
    [store, Object.entries(data)],
  );
}

/** Sets the development page's conditions before it loads. */
export const setConditions = (page, state) =>
  page.evaluate(
    text => localStorage.setItem('tapside-conditions', text),
    JSON.stringify({state, version: 0}),
  );
