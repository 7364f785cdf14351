import {t} from 'i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {useScoreboard} from '../../../hooks/useScoreboard';
import {useIsUnsaved, useLiveMatch} from '../../../hooks/useStores';
import type {LiveMatchState} from '../../../store/live/liveMatch';
import {phrases} from '../../../utils/phrases';
import type {Scoreboard} from '../../../utils/scoreboard';
import {Tally} from '../../scoring/Tally';
import {hasBanner, HEADER_DP, useDialScale} from './dial';
import {DialText} from './DialText';

/** Characters that fit across a round screen at the header's height. */
const ROW_CHARACTERS = 17;

const lacksWorkout = ({current}: LiveMatchState) =>
  current?.record.match.workoutStatus === 'notRecorded';

/** The latest sets that fit beside the tally. The dots count them all, and the menu lists them all. */
function setsThatFit({finishedSets, phase, threeNumberCall}: Scoreboard) {
  const room = ROW_CHARACTERS - (threeNumberCall?.length ?? 3);
  const all = phrases(...finishedSets, phase);
  const shown = all.filter(
    (_, index) => all.slice(index).join(' ').length <= room,
  );
  return shown.length < all.length && !phase ? ['…', ...shown] : shown;
}

function HeartRate() {
  const scale = useDialScale();
  const bpm = useLiveMatch(state => state.heartRate);
  const isMissing = useLiveMatch(lacksWorkout);
  if (bpm === null && !isMissing) return null;
  return (
    <View
      accessible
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
      <DialText tone="quiet" weight="regular">
        {bpm}
      </DialText>
    </View>
  );
}

/** The heart rate, unless writes are failing or the changeover hint has no room in the zones. */
function TopLine({isStacked}: {isStacked: boolean}) {
  const hint = useScoreboard(board =>
    isStacked || hasBanner(board) ? board.hint : null,
  );
  if (useIsUnsaved() && !hint)
    return (
      <DialText tone="dangerText">{t('noticeInBrief.saveFailed')}</DialText>
    );
  return hint ? (
    <DialText tone="hint" weight="medium">
      {hint}
    </DialText>
  ) : (
    <HeartRate />
  );
}

function SetsLine() {
  const scale = useDialScale();
  const saysNoWorkout = useLiveMatch(
    state => lacksWorkout(state) && state.current?.position.rallies === 0,
  );
  const sets = useScoreboard(setsThatFit);
  return (
    <View className="flex-row items-center gap-1.5">
      {(saysNoWorkout ? [t('workout.notRecorded')] : sets)?.map(
        (text, index) => (
          <DialText key={index} tone="quiet" weight="regular">
            {text}
          </DialText>
        ),
      )}
      {!saysNoWorkout && <Tally size={14 * scale} />}
    </View>
  );
}

export const DialHeader = ({isStacked}: {isStacked: boolean}) => (
  <View
    className="pointer-events-none absolute inset-x-0 top-0 items-center justify-end"
    style={{height: HEADER_DP * useDialScale() - 1}}>
    <TopLine isStacked={isStacked} />
    <SetsLine />
  </View>
);
