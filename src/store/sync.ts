import {createStore, type StoreApi} from 'zustand/vanilla';
import type {SyncLink} from '../services/syncLink';
import {connect, type SyncStatus} from '../sync/connection';
import type {Channel} from '../sync/sender';
import {isInPlay, type LiveMatchState} from './live/liveMatch';
import type {Notice} from './notices';

/** Sync as the player meets it. The status stays null on a device that has no link. */
export function createSyncStore(
  device: Omit<Channel, 'post'>,
  live: StoreApi<LiveMatchState>,
  post: (notice: Notice) => void,
) {
  const store = createStore<{status: SyncStatus | null}>(() => ({
    status: null,
  }));
  const heldBack: Notice[] = [];
  let stopped = false;
  let disconnect: (() => void) | undefined;

  const postUnlessInPlay = () =>
    isInPlay(live.getState()) || heldBack.splice(0).forEach(post);
  live.subscribe(postUnlessInPlay);

  function tell(notice: Notice) {
    heldBack.push(notice);
    postUnlessInPlay();
  }

  function onStatus(status: SyncStatus) {
    if (status.peerIsNewer && !store.getState().status?.peerIsNewer)
      tell({kind: 'peerIsNewer'});
    store.setState({status});
  }

  return Object.assign(store, {
    async start(link: SyncLink) {
      await device.replica.outbox.load();
      if (stopped) return;
      device.identity.renewIfDataChanged();
      disconnect = connect(link, device, {
        onStatus,
        onMatchesArrived: count => tell({kind: 'matchesArrived', count}),
      });
    },
    stop() {
      stopped = true;
      disconnect?.();
    },
  });
}
