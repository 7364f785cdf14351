import {createStore} from 'zustand/vanilla';
import type {HistoryEntry} from '../models/digest';
import type {MatchRecord} from '../models/match';
import type {Archive} from '../storage/archive';
import {packMatch} from '../storage/packedMatch';
import type {Replica} from '../sync/replica';

export interface HistoryState {
  loaded: boolean;
  /** Newest first. */
  entries: HistoryEntry[];
  /** The whole match with its points. Null if it is gone or unreadable. */
  read(id: string): Promise<MatchRecord | null>;
  save(record: MatchRecord): void;
  rename(id: string, opponentLabel: string): void;
  remove(ids: string[]): void;
}

const newestFirst = ({match: a}: HistoryEntry, {match: b}: HistoryEntry) =>
  (a.startedAt === b.startedAt ? a.id < b.id : a.startedAt < b.startedAt)
    ? 1
    : -1;

export function createHistoryStore(archive: Archive, replica: Replica) {
  const entriesOf = (ids: string[]) =>
    ids.flatMap(id => archive.entry(id) ?? []);

  const store = createStore<HistoryState>(() => ({
    loaded: false,
    entries: [],
    read: id => archive.read(id).catch(() => null),
    save: record =>
      replica.edit([
        {kind: 'match', id: record.match.id, value: packMatch(record)},
      ]),
    rename: (id, value) => replica.edit([{kind: 'label', id, value}]),
    remove: ids =>
      replica.edit(ids.map(id => ({kind: 'deletion', id, value: null}))),
  }));

  replica.subscribe(changed => {
    const {loaded, entries} = store.getState();
    const ids = new Set(
      changed
        .filter(({kind}) => kind !== 'setting' && kind !== 'lastRules')
        .map(({id}) => id),
    );
    if (!loaded || ids.size === 0) return;
    const kept = entries.filter(({match}) => !ids.has(match.id));
    store.setState({
      entries: kept.concat(entriesOf([...ids])).sort(newestFirst),
    });
  });

  async function load() {
    try {
      await archive.load();
    } finally {
      store.setState({
        loaded: true,
        entries: entriesOf(archive.ids()).sort(newestFirst),
      });
    }
  }

  return Object.assign(store, {load});
}
