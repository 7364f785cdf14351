import {clsx} from 'clsx';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {CourtMark} from '../../../components/score/CourtMark';
import {ScoreDigits} from '../../../components/score/ScoreDigits';
import {SetDots} from '../../../components/score/SetDots';
import {SIDE_FILL} from '../../../components/score/sideColors';
import {TapZone} from '../../../components/score/TapZone';
import {SIDES} from '../../../models/side';
import type {Zone} from '../../../utils/scoreboard';
import {HEADER_DP, type ZonesProps} from './dial';
import {DialText} from './DialText';

function Caption({zone, scale}: {zone: Zone; scale: number}) {
  if (zone.banner) {
    return (
      <View
        className={clsx(
          'rounded-full bg-ink px-1 py-0.5',
          zone.side === 'me' ? 'ml-1' : 'mr-1',
        )}>
        <DialText scale={scale} tone="stake" className="tracking-[-0.2px]">
          {zone.banner}
        </DialText>
      </View>
    );
  }
  return (
    <View className="max-w-full flex-row items-center gap-[3px] px-0.5">
      <DialText
        scale={scale}
        tone="ink"
        numberOfLines={1}
        className="shrink tracking-[-0.2px]">
        {zone.name}
      </DialText>
      <SetDots
        won={zone.setsWon}
        needed={zone.setsToWin}
        size={(zone.setsToWin > 2 ? 5 : 7) * scale}
      />
    </View>
  );
}

function ServePill({zone: {side, serve}, scale}: {zone: Zone; scale: number}) {
  return (
    serve && (
      <View
        testID="serve"
        className={clsx(
          'items-center rounded-[12px] bg-ink px-2',
          !serve.partner && 'py-1',
        )}>
        <View className="flex-row items-center gap-1">
          <CourtMark side={side} court={serve.court} height={10 * scale} />
          <DialText scale={scale} tone="chalk">
            {serve.brief}
          </DialText>
        </View>
        {serve.partner !== null && (
          <DialText scale={scale} tone="chalk" weight="regular">
            {serve.partner}
          </DialText>
        )}
      </View>
    )
  );
}

/** `hint` is the changeover hint if it has room across the zones. */
export function SideBySideZones({
  board,
  scale,
  onScore,
  hint,
}: ZonesProps & {hint: string | null}) {
  const across = board.sharedBanner ?? hint;
  return (
    <View className="flex-1 flex-row">
      {SIDES.map(side => (
        <TapZone
          key={side}
          zone={board.zones[side]}
          onScore={onScore}
          className="flex-1"
          style={{paddingTop: HEADER_DP * scale}}>
          <View
            className={clsx(
              'flex-1 py-0.5',
              SIDE_FILL[side],
              side === 'me'
                ? 'mr-0.5 rounded-r-field pl-1.5'
                : 'ml-0.5 rounded-l-field pr-1.5',
            )}>
            <View
              className="items-center justify-center"
              style={{height: 21 * scale, marginBottom: 2 * scale}}>
              {!across && <Caption zone={board.zones[side]} scale={scale} />}
            </View>
            <ScoreDigits call={board.zones[side].call} size={56 * scale} />
            <View className="flex-1 items-center justify-center">
              <ServePill zone={board.zones[side]} scale={scale} />
            </View>
          </View>
        </TapZone>
      ))}
      {across !== null && (
        <View
          className="pointer-events-none absolute inset-x-0 items-center"
          style={{top: (HEADER_DP + 3) * scale}}>
          <View className="flex-row items-center gap-1 rounded-full bg-ink px-2 py-0.5">
            {!board.sharedBanner && (
              <Icon name="swap" tone="hint" size={12 * scale} />
            )}
            <DialText
              scale={scale}
              tone={board.sharedBanner ? 'stake' : 'hint'}>
              {across}
            </DialText>
          </View>
        </View>
      )}
    </View>
  );
}
