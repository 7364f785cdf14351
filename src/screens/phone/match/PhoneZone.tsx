import {clsx} from 'clsx';
import {useState} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';
import {Label} from '../../../components/Label';
import {CourtMark} from '../../../components/score/CourtMark';
import {ScoreDigits} from '../../../components/score/ScoreDigits';
import {SetDots} from '../../../components/score/SetDots';
import {SIDE_FILL} from '../../../components/score/sideColors';
import {TapZone} from '../../../components/score/TapZone';
import type {Side} from '../../../models/side';
import type {Zone} from '../../../utils/scoreboard';

export const INK_PILL =
  'max-w-full flex-row items-center gap-2 rounded-[18px] bg-ink px-3 py-1.5';

interface Props {
  zone: Zone;
  /** Side by side, a zone is tall and narrow. */
  narrow: boolean;
  showsBanner: boolean;
  onScore(side: Side): void;
}

export function PhoneZone({zone, narrow, showsBanner, onScore}: Props) {
  const {side, name, call, serve, banner} = zone;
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
      zone={zone}
      onScore={onScore}
      onLayout={fitDigits}
      className={clsx('flex-1 justify-center rounded-card', SIDE_FILL[side])}>
      <View
        className={clsx(
          'absolute top-3 items-center gap-2',
          narrow ? 'inset-x-2' : 'left-5 right-3 flex-row justify-between',
        )}>
        <View className="min-h-8 max-w-full shrink flex-row items-center gap-2">
          <Label
            size={16}
            weight="semibold"
            tone="ink"
            numberOfLines={1}
            className="shrink">
            {name}
          </Label>
          <SetDots won={zone.setsWon} needed={zone.setsToWin} size={10} />
        </View>
        {showsBanner && banner !== null && (
          <View className={INK_PILL}>
            <Label size={15} weight="semibold" tone="stake">
              {banner}
            </Label>
          </View>
        )}
      </View>
      {digitSize > 0 && <ScoreDigits call={call} size={digitSize} />}
      {serve && (
        <View className="absolute inset-x-2 bottom-3 items-center">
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
              {serve.full.join(narrow ? '\n' : ' · ')}
            </Label>
          </View>
        </View>
      )}
    </TapZone>
  );
}
