import {clsx} from 'clsx';
import {View} from 'react-native';
import {Announcer} from '../../../components/Announcer';
import {Icon} from '../../../components/Icon';
import {Label} from '../../../components/Label';
import {Tally} from '../../../components/score/Tally';
import {useScoreboard} from '../../../hooks/useScoreboard';
import {useSettings} from '../../../hooks/useStores';
import {SIDES} from '../../../models/side';
import {dotted} from '../../../utils/phrases';
import {INK_PILL, PhoneZone} from './PhoneZone';

/** All that a tap redraws: the running score and the two zones. */
export function PhoneScoreboard() {
  const narrow = useSettings(state => state.phoneLayout === 'sideBySide');
  const scoreboard = useScoreboard();
  if (!scoreboard) return null;
  const {board, score} = scoreboard;

  return (
    <>
      <View className="mx-12 h-17 items-center justify-center">
        <Label headingLevel={1} size={12} tone="quiet">
          {dotted(board.title, board.tiebreak)}
        </Label>
        <View className="flex-row flex-wrap items-center justify-center gap-x-2">
          {board.finishedSets.map((set, index) => (
            <Label key={index} size={14} tone="quiet">
              {set}
            </Label>
          ))}
          <Tally board={board} size={22} />
        </View>
      </View>
      <View className={clsx('flex-1 gap-3', narrow && 'flex-row')}>
        {SIDES.map(side => (
          <PhoneZone
            key={side}
            zone={board.zones[side]}
            narrow={narrow}
            showsBanner={!board.sharedBanner}
            onScore={score}
          />
        ))}
        <View
          className={clsx(
            'pointer-events-none absolute inset-0 items-center gap-1',
            narrow ? 'pt-24' : 'justify-center',
          )}>
          {board.sharedBanner !== null && (
            <View className={INK_PILL}>
              <Label size={15} weight="semibold" tone="stake">
                {board.sharedBanner}
              </Label>
            </View>
          )}
          {board.hint !== null && (
            <View className={INK_PILL}>
              <Icon name="swap" tone="hint" size={16} />
              <Label size={15} weight="semibold" tone="hint">
                {board.hint}
              </Label>
            </View>
          )}
        </View>
      </View>
      <Announcer text={board.spoken} />
    </>
  );
}
