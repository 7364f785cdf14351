import {t} from 'i18next';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Glow} from '../../../components/Glow';
import {SetScores} from '../../../components/score/SetScores';
import {OUTCOME_HUE, OUTCOME_TONE} from '../../../components/score/sideColors';
import type {HistoryEntry} from '../../../models/digest';
import type {WorkoutSummary} from '../../../models/workout';
import {matchFigures, workoutFigures} from '../../../utils/figures';
import {outcomeOf, writeOutcome, writeSets} from '../../../utils/scoreWords';
import {FigureTiles} from './FigureTiles';
import {WatchPage} from './WatchPage';
import {WatchNote, WatchTitle} from './WatchText';
import {UnsavedNote} from './WatchTroubles';

interface Props {
  entry: HistoryEntry;
  workout: WorkoutSummary | null;
  /** Ahead of the workout figures, so that they are in reach without scrolling. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** A page that opens with a match's outcome, scores and figures. */
export function WatchResult({entry, workout, actions, children}: Props) {
  const outcome = outcomeOf(entry.match);
  return (
    <>
      <Glow
        hue={OUTCOME_HUE[outcome]}
        at={{cx: 50, cy: 0, rx: 62, ry: 44}}
        opacity={0.36}
        className="absolute inset-0"
      />
      <WatchPage>
        <View className="mb-1 mt-1.5">
          <WatchTitle
            size="lead"
            className="mb-1 text-center"
            weight="bold"
            tone={OUTCOME_TONE[outcome]}>
            {writeOutcome(entry.match)}
          </WatchTitle>
          <View className="mx-2">
            <SetScores scores={writeSets(entry.digest)} centred />
          </View>
        </View>
        <UnsavedNote />
        <FigureTiles figures={matchFigures(entry)} />
        {entry.match.workoutStatus === 'notRecorded' && (
          <WatchNote>{t('workout.notRecorded')}</WatchNote>
        )}
        {actions}
        {workout && <FigureTiles figures={workoutFigures(workout)} />}
        {children}
      </WatchPage>
    </>
  );
}
