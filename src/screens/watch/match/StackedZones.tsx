import {clsx} from 'clsx';
import {View} from 'react-native';
import {SetDots} from '../../../components/score/SetDots';
import {SIDE_FILL} from '../../../components/score/sideColors';
import {useScoreboard} from '../../../hooks/useScoreboard';
import {SIDES, type Side} from '../../../models/side';
import {Call} from '../../scoring/Call';
import {TapZone} from '../../scoring/TapZone';
import {HEADER_DP, useDialScale} from './dial';
import {DialText} from './DialText';
import {ServingCourt, useServingPartner} from './ServingCourt';

const GAP_DP = 3;

function NameOrBanner({side}: {side: Side}) {
  const scale = useDialScale();
  const shown = useScoreboard(
    ({zones}) => zones[side].banner ?? zones[side].player,
  );
  if (typeof shown === 'string') {
    return (
      <DialText
        tone="stake"
        className="rounded-[12px] bg-ink py-1 text-center"
        style={{width: 50 * scale, marginRight: 5 * scale}}>
        {shown}
      </DialText>
    );
  }
  return (
    shown && (
      <View className="w-full items-center gap-0.5">
        <DialText tone="ink" numberOfLines={1} className="tracking-[-0.2px]">
          {shown.name}
        </DialText>
        <SetDots
          won={shown.setsWon}
          needed={shown.setsToWin}
          size={7 * scale}
        />
      </View>
    )
  );
}

function ServeTile({side}: {side: Side}) {
  const scale = useDialScale();
  const partner = useServingPartner(side);
  return (
    partner !== undefined && (
      <View
        testID="serve"
        className="items-center rounded-[12px] bg-ink pb-0.5 pt-1"
        style={{width: 50 * scale, marginLeft: 2 * scale}}>
        <ServingCourt side={side} />
        {partner !== null && (
          <DialText tone="chalk" weight="regular" className="tracking-[-0.4px]">
            {partner}
          </DialText>
        )}
      </View>
    )
  );
}

/** The upper zone's touch area includes the header, so that both bands come out equally high. */
export function StackedZones() {
  const scale = useDialScale();
  return SIDES.map(side => {
    const above = side === 'me' ? HEADER_DP * scale : GAP_DP;
    return (
      <TapZone
        key={side}
        side={side}
        className="grow"
        style={{flexBasis: above, paddingTop: above}}>
        <View className={clsx('flex-1 flex-row items-center', SIDE_FILL[side])}>
          <View className="flex-1 items-end pl-1.5">
            <NameOrBanner side={side} />
          </View>
          <View style={{width: 62 * scale}}>
            <Call side={side} size={46 * scale} />
          </View>
          <View style={{width: 64 * scale}}>
            <ServeTile side={side} />
          </View>
        </View>
      </TapZone>
    );
  });
}
