import {createStore, type StoreApi} from 'zustand/vanilla';
import type {MatchRecord, Point} from '../../models/match';
import type {MatchForm} from '../../models/matchForm';
import type {Rules} from '../../models/rules';
import type {ServeChoice} from '../../models/serve';
import type {Side} from '../../models/side';
import type {Sport} from '../../models/sport';
import type {Services} from '../../services';
import type {Database} from '../../storage/database';
import {unpackMatch} from '../../storage/packedMatch';
import type {HistoryState} from '../history';
import type {SettingsState} from '../settings';
import {cueAfterPoint, playCue} from './cues';
import {createKeeper, type Keeper, type KeeperContext} from './keeper';
import {
  cutTo,
  newRecord,
  now,
  underNewId,
  withMatch,
  withPoint,
  type ScoredMatch,
} from './record';
import {createWorkoutRecorder} from './workoutRecorder';

export interface LiveMatchState {
  /** The match in play, or the one just ended while its summary shows. */
  current: ScoredMatch | null;
  /** What Redo puts back, the next one last. */
  undone: {point: Point; choices: ServeChoice[]}[];
  heartRate: number | null;

  /** Does nothing while another match is in play. */
  start(sport: Sport, form: MatchForm): Promise<void>;
  score(winner: Side): void;
  /** Also reopens a match that has just been won. */
  undo(): void;
  redo(): void;
  reset(): void;
  choose(choice: ServeChoice): void;
  setHints(hintsOn: boolean): void;
  changeRules(change: {
    rules: Rules;
    firstServer: Side;
    pointsKept: number;
  }): void;
  /** Ends the match without a result. With no points there is nothing to save. */
  saveUnfinished(): void;
  discard(): void;
  /** Leaves the summary. */
  dismiss(): void;
}

const NOTHING_UNDONE: LiveMatchState['undone'] = [];

export const isInPlay = ({current}: Pick<LiveMatchState, 'current'>) =>
  current?.record.match.state === 'inProgress';

export function createLiveMatchStore(
  table: Database['live'],
  {haptics, workout}: Services,
  history: StoreApi<HistoryState>,
  settings: StoreApi<SettingsState>,
) {
  let keeper: Keeper | null = null;
  const context: KeeperContext = {
    table,
    recorder:
      workout &&
      createWorkoutRecorder(workout, heartRate => store.setState({heartRate})),
    saveToHistory: history.getState().save,
  };

  function open(record: MatchRecord) {
    const opened = createKeeper(
      record,
      context,
      current => keeper === opened && store.setState({current}),
    );
    keeper = opened;
    opened.revise(same => same);
  }

  function close() {
    keeper = null;
    store.setState({current: null, undone: NOTHING_UNDONE});
  }

  /** Any change but Redo's own ends the chance to redo. */
  function play(
    change: (record: MatchRecord) => MatchRecord,
    undone = NOTHING_UNDONE,
  ) {
    if (!isInPlay(store.getState())) return false;
    keeper?.revise(change);
    if (undone !== store.getState().undone) store.setState({undone});
    return true;
  }

  function feelPoint(winner: Side) {
    const {current} = store.getState();
    if (current) playCue(haptics, cueAfterPoint(winner, current.position));
  }

  /** Play goes on under a new id, because Undo deletes the result, which may have synced already. */
  function reopen(record: MatchRecord) {
    const {id, workoutStatus, opponentLabel} = record.match;
    const saved = history.getState().entries.find(({match}) => match.id === id);

    return withMatch(underNewId(record), {
      state: 'inProgress',
      endedAt: null,
      opponentLabel: saved?.match.opponentLabel ?? opponentLabel,
      workoutStatus: workoutStatus === 'recorded' ? 'running' : workoutStatus,
    });
  }

  const store: StoreApi<LiveMatchState> = createStore((_set, get) => ({
    current: null,
    undone: NOTHING_UNDONE,
    heartRate: null,

    async start(sport, form) {
      const workoutOn = form.workoutOn && workout !== undefined;
      // A prompt that fails leaves the permission missing, which the workout's start then reports.
      if (workoutOn) await workout.askPermission().catch(() => {});
      if (isInPlay(get())) return;
      settings.getState().rememberRules(sport, form.rules);
      close();
      open(newRecord(sport, {...form, workoutOn}));
    },

    score(winner) {
      if (play(record => withPoint(record, winner, now()))) feelPoint(winner);
    },

    undo() {
      const {current, undone} = get();
      const point = current?.record.points.at(-1);
      if (!current || !point || current.record.match.state === 'abandoned')
        return;
      keeper?.revise(record =>
        cutTo(
          record.match.state === 'finished' ? reopen(record) : record,
          point.seq,
        ),
      );
      if (current.position.winner)
        history.getState().remove([current.record.match.id]);
      store.setState({
        undone: [...undone, {point, choices: current.record.choices}],
      });
      playCue(haptics, 'undo');
    },

    redo() {
      const {undone} = get();
      const last = undone.at(-1);
      if (!last) return;
      const {point, choices} = last;
      if (
        play(
          record => withPoint({...record, choices}, point.winner, point.at),
          undone.slice(0, -1),
        )
      )
        feelPoint(point.winner);
    },

    reset: () =>
      play(record => withMatch(cutTo(record, 0), {startedAt: now()})),

    choose: choice =>
      play(record => ({...record, choices: [...record.choices, choice]})),

    setHints: hintsOn =>
      play(record => withMatch(record, {hintsOn}), get().undone),

    changeRules: ({rules, firstServer, pointsKept}) =>
      play(record => {
        settings.getState().rememberRules(record.match.sport, rules);
        return withMatch(
          {
            ...cutTo(record, pointsKept),
            rules: {...rules, id: record.rules.id},
          },
          {firstServer},
        );
      }),

    saveUnfinished() {
      if (get().current?.record.points.length === 0) get().discard();
      else
        play(record => withMatch(record, {state: 'abandoned', endedAt: now()}));
    },

    discard() {
      keeper?.discard();
      close();
    },

    dismiss() {
      if (!isInPlay(get())) close();
    },
  }));

  const interrupted = [...table.values()].at(-1);
  if (interrupted) open(unpackMatch(interrupted));
  else context.recorder?.stopLeftover();
  return Object.assign(store, {stopListening: () => context.recorder?.close()});
}
