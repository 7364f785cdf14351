import {clsx} from 'clsx';
import {useState} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';
import {Label} from '../../../components/Label';
import {CourtMark} from '../../../components/score/CourtMark';
import {SetDots} from '../../../components/score/SetDots';
import {SIDE_FILL} from '../../../components/score/sideColors';
import {useScoreboard} from '../../../hooks/useScoreboard';
import type {Side} from '../../../models/side';
import {Call} from '../../scoring/Call';
import {TapZone} from '../../scoring/TapZone';
import {INK_PILL, InkPill} from './InkPill';

interface Props {
  side: Side;
  /** Side by side, a zone is tall and narrow. */
  narrow: boolean;
}

function Name({side}: {side: Side}) {
  const player = useScoreboard(({zones}) => zones[side].player);
  return (
    player && (
      <View className="min-h-8 max-w-full shrink flex-row items-center gap-2">
        <Label
          size={16}
          weight="semibold"
          tone="ink"
          numberOfLines={1}
          className="shrink">
          {player.name}
        </Label>
        <SetDots won={player.setsWon} needed={player.setsToWin} size={10} />
      </View>
    )
  );
}

function ServePill({side, narrow}: Props) {
  const serve = useScoreboard(({zones}) => zones[side].serve);
  return (
    serve && (
      <View
        testID="serve"
        className={clsx(
          INK_PILL,
          narrow && 'flex-wrap justify-center gap-y-1 pt-2.5',
        )}>
        <CourtMark side={side} court={serve.court} height={14} />
        <Label
          size={15}
          weight="semibold"
          tone="chalk"
          className={clsx('text-center', narrow ? 'w-full' : 'shrink')}>
          {serve.full.slice(-2).join(narrow ? '\n' : ' · ')}
        </Label>
      </View>
    )
  );
}

export function PhoneZone({side, narrow}: Props) {
  const [digitSize, setDigitSize] = useState(0);
  const fitDigits = ({nativeEvent: {layout}}: LayoutChangeEvent) =>
    setDigitSize(
      Math.min(
        layout.width / 1.55,
        Math.max(layout.height - 100, layout.height / 2),
      ),
    );

  return (
    <TapZone
      side={side}
      onLayout={fitDigits}
      className={clsx('flex-1 justify-center rounded-card', SIDE_FILL[side])}>
      <View
        className={clsx(
          'absolute top-3 items-center gap-2',
          narrow ? 'inset-x-2' : 'left-5 right-3 flex-row justify-between',
        )}>
        <Name side={side} />
        <InkPill
          tone="stake"
          text={board => (board.sharedBanner ? null : board.zones[side].banner)}
        />
      </View>
      {digitSize > 0 && <Call side={side} size={digitSize} />}
      <View className="absolute inset-x-2 bottom-3 items-center">
        <ServePill side={side} narrow={narrow} />
      </View>
    </TapZone>
  );
}
