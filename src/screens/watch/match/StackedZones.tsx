import {clsx} from 'clsx';
import {View} from 'react-native';
import {CourtMark} from '../../../components/score/CourtMark';
import {ScoreDigits} from '../../../components/score/ScoreDigits';
import {SetDots} from '../../../components/score/SetDots';
import {SIDE_FILL} from '../../../components/score/sideColors';
import {TapZone} from '../../../components/score/TapZone';
import {SIDES} from '../../../models/side';
import type {Zone} from '../../../utils/scoreboard';
import {HEADER_DP, type ZonesProps} from './dial';
import {DialText} from './DialText';

const GAP_DP = 3;

function Band({zone, scale}: {zone: Zone; scale: number}) {
  const {side, serve, banner} = zone;
  return (
    <View className={clsx('flex-1 flex-row items-center', SIDE_FILL[side])}>
      <View className="flex-1 items-end pl-1.5">
        {banner ? (
          <View
            className="rounded-[12px] bg-ink py-1"
            style={{width: 50 * scale, marginRight: 5 * scale}}>
            <DialText scale={scale} tone="stake" className="text-center">
              {banner}
            </DialText>
          </View>
        ) : (
          <View className="w-full items-center gap-0.5">
            <DialText
              scale={scale}
              tone="ink"
              numberOfLines={1}
              className="tracking-[-0.2px]">
              {zone.name}
            </DialText>
            <SetDots
              won={zone.setsWon}
              needed={zone.setsToWin}
              size={7 * scale}
            />
          </View>
        )}
      </View>
      <View style={{width: 64 * scale}}>
        <ScoreDigits call={zone.call} size={46 * scale} />
      </View>
      <View className="pl-0.5" style={{width: 60 * scale}}>
        {serve && (
          <View
            testID="serve"
            className="items-center rounded-[12px] bg-ink pb-0.5 pt-1"
            style={{width: 52 * scale}}>
            <CourtMark side={side} court={serve.court} height={10 * scale} />
            <DialText scale={scale} tone="chalk">
              {serve.brief}
            </DialText>
            {serve.partner !== null && (
              <DialText
                scale={scale}
                tone="chalk"
                weight="regular"
                className="tracking-[-0.4px]">
                {serve.partner}
              </DialText>
            )}
          </View>
        )}
      </View>
    </View>
  );
}

/** The upper zone's touch area includes the header, so that both bands come out equally high. */
export const StackedZones = ({board, scale, onScore}: ZonesProps) =>
  SIDES.map(side => {
    const above = side === 'me' ? HEADER_DP * scale : GAP_DP;
    return (
      <TapZone
        key={side}
        zone={board.zones[side]}
        onScore={onScore}
        className="grow"
        style={{flexBasis: above, paddingTop: above}}>
        <Band zone={board.zones[side]} scale={scale} />
      </TapZone>
    );
  });
