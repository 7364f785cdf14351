import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {PhoneServices} from '../../src/services';
import {haptics} from '../haptics';

async function shareText(text: string) {
  try {
    await navigator.share({text});
  } catch (error) {
    const cancelled =
      error instanceof DOMException && error.name === 'AbortError';
    if (!cancelled) throw error;
  }
}

/** A browser drops its wake lock whenever the page is hidden, and may refuse one to save power. */
function keepAwake() {
  const request = async () => navigator.wakeLock.request();
  let lock: Promise<WakeLockSentinel | null>;
  const renew = () => (lock = request().catch(() => null));

  void renew();
  document.addEventListener('visibilitychange', renew);
  return () => {
    document.removeEventListener('visibilitychange', renew);
    void lock.then(held => held?.release());
  };
}

export const createBrowserServices = (store: string): PhoneServices => ({
  storage: createAsyncStorage(store),
  haptics,
  shareText,
  keepAwake,
});
