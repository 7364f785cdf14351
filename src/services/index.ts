import type {Entitlements} from './entitlements';
import type {Haptics} from './haptics';
import type {KeyValueStore} from './keyValueStore';
import type {SyncLink} from './syncLink';
import type {WatchShell} from './watchShell';
import type {WorkoutService} from './workoutService';

/** What an entry point hands to a root. A device without an optional service hides its feature. */
export interface Services {
  storage: KeyValueStore;
  haptics: Haptics;
  workout?: WorkoutService;
  link?: SyncLink;
  entitlements?: Entitlements;
}

export interface WatchServices extends Services {
  shell: WatchShell;
}

export interface PhoneServices extends Services {
  /** Opens the system's share sheet. Resolves when the user cancels too; rejects where there is none. */
  shareText(text: string): Promise<void>;
  /** Keeps the screen lit until the returned function is called. */
  keepAwake(): () => void;
}
