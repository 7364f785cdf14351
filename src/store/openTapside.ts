import {createStore} from 'zustand/vanilla';
import type {Services} from '../services';
import {createArchive} from '../storage/archive';
import {createDatabase} from '../storage/database';
import {connect, type SyncStatus} from '../sync/connection';
import {createIdentity} from '../sync/identity';
import {createReplica} from '../sync/replica';
import {createHistoryStore} from './history';
import {createLiveMatchStore, isInPlay} from './live/liveMatch';
import {createNoticesStore, type Notice} from './notices';
import {createSettingsStore} from './settings';

export type Tapside = Awaited<ReturnType<typeof openTapside>>;

/** The whole app without its screens. It reads only what scoring needs; `catchUp` reads the rest. */
export async function openTapside(services: Services) {
  const notices = createNoticesStore();
  const {post, reportUnreadable, reportUnsaved} = notices.getState();
  const db = createDatabase(services.storage, {
    onReadFault: reportUnreadable,
    onWritesFailing: reportUnsaved,
  });
  const reportFailure = () => reportUnreadable('failed');
  await Promise.all(
    [db.live, db.settings, db.lastRules, db.device].map(table => table.load()),
  ).catch(reportFailure);

  const archive = createArchive(db);
  const identity = createIdentity(db.device);
  const replica = createReplica(db, archive, identity);
  const settings = createSettingsStore(db, replica);
  const history = createHistoryStore(archive, replica);
  const live = createLiveMatchStore(db.live, services, history, settings);
  /** The status stays null on a device that has no link. */
  const sync = createStore<{status: SyncStatus | null}>(() => ({status: null}));

  let closed = false;
  let disconnect: (() => void) | undefined;

  function postBetweenMatches(notice: Notice) {
    if (!isInPlay(live.getState())) post(notice);
  }

  async function startSync() {
    if (!services.link) return;
    await replica.outbox.load();
    if (closed) return;
    disconnect = connect(
      services.link,
      {replica, identity, saved: db.queue.saved},
      {
        onMatchesArrived: count =>
          postBetweenMatches({kind: 'matchesArrived', count}),
        onStatus(status) {
          if (status.peerIsNewer && !sync.getState().status?.peerIsNewer)
            postBetweenMatches({kind: 'peerIsNewer'});
          sync.setState({status});
        },
      },
    );
  }

  return {
    live,
    history,
    settings,
    sync,
    notices,
    offersWorkout: services.workout !== undefined,
    hasLink: services.link !== undefined,

    /** Reads the history, then starts to sync. Call it once, after the first screen is drawn. */
    catchUp: () => history.load().then(startSync).catch(reportFailure),
    retryWrites: db.queue.flush,
    saved: db.queue.saved,

    deleteAllData() {
      live.getState().discard();
      history.getState().remove(archive.ids());
      settings.getState().reset();
      archive.erase();
      db.live.erase();
      db.dropUnreadable();
      notices.setState({unreadable: null});
    },

    close() {
      closed = true;
      disconnect?.();
      db.queue.close();
    },
  };
}
