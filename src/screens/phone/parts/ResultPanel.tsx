import {clsx} from 'clsx';
import {t} from 'i18next';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {FigureRows} from '../../../components/FigureRows';
import {Icon} from '../../../components/Icon';
import {Label} from '../../../components/Label';
import {OUTCOME_TONE} from '../../../components/score/sideColors';
import type {HistoryEntry} from '../../../models/digest';
import type {MatchRecord} from '../../../models/match';
import {matchFigures, workoutFigures} from '../../../utils/figures';
import {rulesInFull} from '../../../utils/ruleWords';
import {outcomeOf, writeOutcome} from '../../../utils/scoreWords';
import {writeDate} from '../../../utils/time';
import {Card} from './Card';
import {Note} from './Note';
import {ScoreTable} from './ScoreTable';
import {StatTiles} from './StatTiles';

const RIMS = {
  won: 'border-meMark',
  lost: 'border-opp',
  unfinished: 'border-outline',
};

interface Props {
  entry: HistoryEntry;
  /** Missing while it is being read. */
  record?: MatchRecord | null;
  /** Beside the outcome. */
  aside?: ReactNode;
  /** At the foot of the card. */
  children?: ReactNode;
}

/** A match's outcome, scoreboard and rules, and under them its figures. */
export function ResultPanel({entry, record, aside, children}: Props) {
  const {match} = entry;
  const outcome = outcomeOf(match);
  return (
    <>
      <Card>
        <View
          className={clsx(
            'pointer-events-none absolute -inset-x-[1px] -top-[1px] h-12 rounded-t-card border-t-2',
            RIMS[outcome],
          )}
        />
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Label
              headingLevel={2}
              size="figure"
              weight="bold"
              tone={OUTCOME_TONE[outcome]}>
              {writeOutcome(match)}
            </Label>
            <Label size="small" tone="quiet">
              {writeDate(match.startedAt, 'moment')}
            </Label>
          </View>
          {aside}
        </View>
        <ScoreTable entry={entry} />
        <Label size="small" tone="quiet" className="min-h-4">
          {record && rulesInFull(match.sport, record.rules)}
        </Label>
        {children}
      </Card>
      <StatTiles figures={matchFigures(entry)} />
      {record?.workout && (
        <Card
          title={t('workout.title')}
          aside={<Icon name="heart" tone="danger" />}>
          <FigureRows figures={workoutFigures(record.workout)} />
        </Card>
      )}
      {match.workoutStatus === 'notRecorded' && (
        <Note icon="heartOff" tone="quiet">
          {t('workout.notRecorded')}
        </Note>
      )}
    </>
  );
}
