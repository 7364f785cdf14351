import {clsx} from 'clsx';
import {t} from 'i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Label} from '../../../components/Label';
import {SIDE_MARK} from '../../../components/score/sideColors';
import {bannerOf, type Position, type TimelineRally} from '../../../engine';
import type {BySide} from '../../../models/side';
import {phrases} from '../../../utils/phrases';
import {writeScore} from '../../../utils/scoreWords';

export const CHIP = {width: 36, gap: 4};

export const MARKS = ['game', 'break', 'set', 'match'] as const;
type Mark = (typeof MARKS)[number];

export const markName = (mark: Mark) =>
  t(mark === 'break' ? 'detail.breakPoint' : `match.stake.${mark}`);

function markOf({stakes, breakPoint}: Position): Mark | undefined {
  const prize = bannerOf(stakes)?.prize;
  return prize === 'game' && breakPoint ? 'break' : prize;
}

/** The winner's new score, a tick for a tennis game won, or arrows for a side-out. */
function Face({rally: {winner, before, after}}: {rally: TimelineRally}) {
  const had = before.score.points[winner];
  if (after.lastPrize && before.score.race.kind === 'game')
    return <Icon name="done" tone="ink" size={16} />;
  if (!after.lastPrize && after.score.points[winner] === had)
    return <Icon name="swap" tone="ink" size={14} />;
  return (
    <Label size={12} weight="semibold" tone="ink">
      {after.lastPrize ? had + 1 : after.calls[winner]}
    </Label>
  );
}

export function RallyChip({
  rally,
  names,
}: {
  rally: TimelineRally;
  names: BySide<string>;
}) {
  const {winner, before, after} = rally;
  const mark = markOf(before);
  // A tennis game has one server, whom its heading names.
  const showsServe =
    before.score.race.kind !== 'game' && before.serve.side === winner;
  const spoken = phrases(
    mark && markName(mark),
    t('detail.serves', {name: names[before.serve.side]}),
    t('detail.point', {name: names[winner]}),
    !after.lastPrize && writeScore(after.calls),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={spoken.join('. ')}
      style={{width: CHIP.width}}>
      <View
        className={clsx(
          'h-7 flex-row items-center justify-center gap-0.5',
          SIDE_MARK[winner],
        )}>
        {showsServe && <View className="size-1 rounded-full bg-ink" />}
        <Face rally={rally} />
      </View>
      {mark && (
        <Label
          size={12}
          weight="semibold"
          tone="stakeText"
          className="mt-0.5 text-center">
          {t(`detail.mark.${mark}`)}
        </Label>
      )}
    </View>
  );
}
