import type {Services} from '../services';
import {createArchive} from '../storage/archive';
import {createDatabase} from '../storage/database';
import {createIdentity} from '../sync/identity';
import {createReplica} from '../sync/replica';
import {createHistoryStore} from './history';
import {createLiveMatchStore} from './live/liveMatch';
import {createNoticesStore} from './notices';
import {createSettingsStore} from './settings';
import {createSyncStore} from './sync';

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
  const identity = createIdentity(db);
  const replica = createReplica(db, archive, identity);
  const settings = createSettingsStore(db, replica);
  const history = createHistoryStore(archive, replica);
  const live = createLiveMatchStore(db.live, services, history, settings);
  // The summary of a deleted match closes, so that its Undo cannot bring the match back.
  replica.subscribe(changed => {
    const {current, dismiss} = live.getState();
    if (
      changed.some(
        ({kind, id}) => kind === 'deletion' && id === current?.record.match.id,
      )
    )
      dismiss();
  });
  const sync = createSyncStore(
    {replica, identity, saved: db.queue.saved},
    live,
    post,
  );

  return {
    live,
    history,
    settings,
    sync,
    notices,
    offersWorkout: services.workout !== undefined,
    hasLink: services.link !== undefined,

    /** Reads the history, then starts to sync. Call it once, after the first screen is drawn. */
    catchUp: () =>
      history
        .load()
        .then(() => services.link && sync.start(services.link))
        .catch(reportFailure),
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
      sync.stop();
      live.stopListening();
      db.queue.close();
    },
  };
}
