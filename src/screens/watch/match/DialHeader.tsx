import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Tally} from '../../../components/score/Tally';
import {useLiveMatch} from '../../../hooks/useStores';
import type {LiveMatchState} from '../../../store/live/liveMatch';
import type {Scoreboard} from '../../../utils/scoreboard';
import {HEADER_DP} from './dial';
import {DialText} from './DialText';

/** Characters that fit across a round screen at the header's height. */
const ROW_CHARACTERS = 17;

const lacksWorkout = ({current}: LiveMatchState) =>
  current?.record.match.workoutStatus === 'notRecorded';

/** The latest sets that fit beside the tally. The dots count them all, and the menu lists them all. */
function setsThatFit({finishedSets, threeNumberCall}: Scoreboard) {
  const room = ROW_CHARACTERS - (threeNumberCall?.length ?? 3);
  const shown = finishedSets.filter(
    (_, index) => finishedSets.slice(index).join(' ').length <= room,
  );
  return shown.length < finishedSets.length ? ['…', ...shown] : shown;
}

/** Its own subscription keeps each heartbeat from redrawing the score. */
const HeartRate = memo(function HeartRate({scale}: {scale: number}) {
  const {t} = useTranslation();
  const bpm = useLiveMatch(state => state.heartRate);
  const isMissing = useLiveMatch(lacksWorkout);
  if (bpm === null && !isMissing) return null;
  return (
    <View
      role="img"
      aria-label={
        isMissing ? t('workout.notRecorded') : t('match.heartRate', {bpm})
      }
      className="flex-row items-center gap-0.5">
      <Icon
        name={isMissing ? 'heartOff' : 'heart'}
        tone={isMissing ? 'quiet' : 'danger'}
        size={12 * scale}
      />
      <DialText scale={scale} tone="quiet" weight="regular">
        {bpm}
      </DialText>
    </View>
  );
});

interface Props {
  board: Scoreboard;
  scale: number;
  /** The changeover hint, when the zones have no room for it. */
  hint: string | null;
}

export function DialHeader({board, scale, hint}: Props) {
  const {t} = useTranslation();
  const saysNoWorkout = useLiveMatch(
    state => lacksWorkout(state) && state.current?.position.rallies === 0,
  );
  const quiet = board.tiebreak ? [board.tiebreak] : setsThatFit(board);

  return (
    <View
      className="pointer-events-none absolute inset-x-0 top-0 items-center justify-end"
      style={{height: HEADER_DP * scale - 1}}>
      {hint ? (
        <DialText scale={scale} tone="hint" weight="medium">
          {hint}
        </DialText>
      ) : (
        <HeartRate scale={scale} />
      )}
      <View className="flex-row items-center gap-1.5">
        {(saysNoWorkout ? [t('workout.notRecorded')] : quiet).map(
          (text, index) => (
            <DialText key={index} scale={scale} tone="quiet" weight="regular">
              {text}
            </DialText>
          ),
        )}
        {!saysNoWorkout && <Tally board={board} size={14 * scale} />}
      </View>
    </View>
  );
}
