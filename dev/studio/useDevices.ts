import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {STORES, type DeviceName} from '../conditions';
import {addToHistory, sampleMatches} from '../sampleMatches';

/** Each device's launch count keys its frame, so raising it kills the app and starts it again. */
export const useDevices = create(() => ({
  watch: 0,
  phone: 0,
  watchIsOpen: true,
}));

export const forceClose = (device: DeviceName) =>
  useDevices.setState(state => ({[device]: state[device] + 1}));

export const openWatchApp = () => useDevices.setState({watchIsOpen: true});

const closeWatchApp = () => useDevices.setState({watchIsOpen: false});

window.addEventListener(
  'message',
  ({data}) => data === 'exit' && closeWatchApp(),
);

/** The season goes onto the watch, and reaches the phone as real matches would. */
export async function loadSampleSeason() {
  closeWatchApp();
  const season = sampleMatches({seed: Date.now()});
  await navigator.locks.request(STORES.watch, () =>
    addToHistory(createAsyncStorage(STORES.watch), season),
  );
  openWatchApp();
}
