import type {MatchRecord} from '../../models/match';
import type {Database} from '../../storage/database';
import {packMatch} from '../../storage/packedMatch';
import {scored, type ScoredMatch} from './record';
import {withWorkoutEnded} from './workoutFigures';
import type {createWorkoutRecorder, Revise} from './workoutRecorder';

export interface KeeperContext {
  table: Database['live'];
  recorder?: ReturnType<typeof createWorkoutRecorder>;
  saveToHistory(record: MatchRecord): void;
}

export type Keeper = ReturnType<typeof createKeeper>;

/**
 * Looks after one match for its whole life. After every change it is stored where its state belongs,
 * and its workout runs exactly while it is in play.
 */
export function createKeeper(
  first: MatchRecord,
  {table, recorder, saveToHistory}: KeeperContext,
  onChange: (match: ScoredMatch) => void,
) {
  let record: MatchRecord | null = first;

  function leavePlay({match}: MatchRecord) {
    table.delete(match.id);
    recorder?.end(match.durationSec);
  }

  const revise: Revise = change => {
    if (!record) return;
    const wasInPlay = record.match.state === 'inProgress';
    const next = scored(change(record));
    record = next.record;

    const isRecording = record.match.workoutStatus === 'running';
    if (record.match.state === 'inProgress') {
      table.set(record.match.id, packMatch(record));
      if (isRecording) recorder?.begin(record.match, revise);
    } else {
      if (wasInPlay) leavePlay(record);
      // The figures follow in a second save; a kill before it must not leave the workout "running".
      saveToHistory(isRecording ? withWorkoutEnded(record) : record);
    }
    onChange(next);
  };

  return {
    revise,
    discard() {
      if (record?.match.state === 'inProgress') leavePlay(record);
      record = null;
    },
  };
}
