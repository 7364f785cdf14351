import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {SetDots} from '../../../components/score/SetDots';
import {SIDE_FILL} from '../../../components/score/sideColors';
import {useScoreboard} from '../../../hooks/useScoreboard';
import {SIDES, type Side} from '../../../models/side';
import type {Scoreboard} from '../../../utils/scoreboard';
import {Call} from '../../scoring/Call';
import {TapZone} from '../../scoring/TapZone';
import {hasBanner, HEADER_DP, useDialScale} from './dial';
import {DialText} from './DialText';
import {ServingCourt, useServingPartner} from './ServingCourt';

/** The row above the digits holds the names, unless one pill lies across both zones. */
const textAcross = (board: Scoreboard) =>
  hasBanner(board) ? board.sharedBanner : board.hint;

function PillAcross() {
  const scale = useDialScale();
  const pill = useScoreboard(
    board =>
      textAcross(board) !== null && {
        text: textAcross(board),
        isBanner: hasBanner(board),
      },
  );
  return (
    pill && (
      <View
        className="pointer-events-none absolute inset-x-0 items-center"
        style={{top: (HEADER_DP + 3) * scale}}>
        <View className="flex-row items-center gap-1 rounded-full bg-ink px-2 py-0.5">
          {!pill.isBanner && <Icon name="swap" tone="hint" size={12 * scale} />}
          <DialText tone={pill.isBanner ? 'stake' : 'hint'}>
            {pill.text}
          </DialText>
        </View>
      </View>
    )
  );
}

function Name({side}: {side: Side}) {
  const scale = useDialScale();
  const player = useScoreboard(({zones}) => zones[side].player);
  return (
    player && (
      <>
        <DialText
          tone="ink"
          numberOfLines={1}
          className="shrink tracking-[-0.4px]">
          {player.name}
        </DialText>
        <SetDots
          won={player.setsWon}
          needed={player.setsToWin}
          size={6 * scale}
          perRow={2}
        />
      </>
    )
  );
}

/** A side's banner in place of `children`, which wait hidden for the next point. */
function Caption({side, children}: {side: Side; children: ReactNode}) {
  const isCovered = useScoreboard(textAcross) !== null;
  const banner = useScoreboard(({zones}) => zones[side].banner);
  return (
    <>
      <View
        className={
          isCovered || banner
            ? 'hidden'
            : clsx(
                'max-w-full items-center gap-[3px]',
                side === 'me' ? 'flex-row' : 'flex-row-reverse pl-[3px] pr-1.5',
              )
        }>
        {children}
      </View>
      {!isCovered && banner !== null && (
        <DialText
          tone="stake"
          className={clsx(
            'rounded-full bg-ink px-1 py-0.5 tracking-[-0.2px]',
            side === 'me' ? 'ml-1' : 'mr-1',
          )}>
          {banner}
        </DialText>
      )}
    </>
  );
}

function ServePill({side}: {side: Side}) {
  const partner = useServingPartner(side);
  return (
    partner !== undefined && (
      <View
        testID="serve"
        className={clsx(
          'items-center rounded-[12px] bg-ink px-2',
          !partner && 'py-1',
        )}>
        <View className="flex-row items-center gap-1">
          <ServingCourt side={side} />
        </View>
        {partner !== null && (
          <DialText tone="chalk" weight="regular">
            {partner}
          </DialText>
        )}
      </View>
    )
  );
}

export function SideBySideZones() {
  const scale = useDialScale();
  return (
    <View className="flex-1 flex-row">
      {SIDES.map(side => (
        <TapZone
          key={side}
          side={side}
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
              <Caption side={side}>
                <Name side={side} />
              </Caption>
            </View>
            <Call side={side} size={56 * scale} />
            <View className="flex-1 items-center justify-center">
              <ServePill side={side} />
            </View>
          </View>
        </TapZone>
      ))}
      <PillAcross />
    </View>
  );
}
