import {t} from 'i18next';
import {memo} from 'react';
import {View} from 'react-native';
import {Label} from '../../../components/Label';
import {SPORTS} from '../../../constants/sports';
import type {TimelineGame} from '../../../engine';
import type {Match, MatchRecord} from '../../../models/match';
import {SIDES} from '../../../models/side';
import {dotted} from '../../../utils/phrases';
import {nameOfSet, namesIn, writeScore} from '../../../utils/scoreWords';
import {SideName} from '../parts/SideName';
import {Tag} from '../parts/Tag';
import {CHIP, markName, MARKS, RallyChip} from './RallyChip';
import type {TimelineLine} from './timelineLines';

/** The top of the timeline's card, with the key to its marks. */
export function TimelineHead({record: {match, rules}}: {record: MatchRecord}) {
  const marks =
    rules.kind === 'gameSet'
      ? MARKS
      : ([SPORTS[match.sport].unit, 'match'] as const);
  return (
    <View className="gap-2 rounded-t-card border border-b-0 border-rim bg-card px-4 pt-4">
      <Label headingLevel={2} size="heading" weight="semibold">
        {t('detail.timeline')}
      </Label>
      <View className="flex-row gap-4">
        {SIDES.map(side => (
          <SideName key={side} side={side} size="small">
            {namesIn(match)[side]}
          </SideName>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3">
        {marks.map(mark => (
          <Label key={mark} size="small" tone="quiet">
            <Label size="small" weight="semibold" tone="stakeText">
              {t(`detail.mark.${mark}`)}
            </Label>{' '}
            {markName(mark)}
          </Label>
        ))}
        <Label size="small" tone="quiet">{`• ${t('detail.wonOnServe')}`}</Label>
      </View>
    </View>
  );
}

function GameHeading({
  game: {kind, games, opener, winner, isBreak},
  match,
}: {
  game: TimelineGame;
  match: Match;
}) {
  const server = t(kind === 'game' ? 'detail.serves' : 'detail.servesFirst', {
    name: namesIn(match)[opener],
  });
  return (
    <View className="mt-1.5 min-h-6 flex-row items-center gap-2">
      {(kind === 'game' || kind === 'tiebreak') && winner && (
        <Label weight="semibold" className="shrink-0">
          {writeScore(games)}
        </Label>
      )}
      <Label size="small" tone="quiet" numberOfLines={1} className="shrink">
        {dotted(
          kind !== 'game' && kind !== 'rally' && t(`race.${kind}`),
          server,
        )}
      </Label>
      {isBreak && <Tag fill="stake">{t('detail.break')}</Tag>}
    </View>
  );
}

export const TimelineRow = memo(function TimelineRow({
  line,
  match,
}: {
  line: TimelineLine;
  match: Match;
}) {
  const names = namesIn(match);
  return (
    <View className="gap-1 border-x border-rim bg-card px-4 pt-1">
      {line.opensSet && (
        <Label headingLevel={3} weight="bold" className="-mb-1.5 mt-4">
          {nameOfSet(match.sport, line.game.set)}
        </Label>
      )}
      {line.opensGame && <GameHeading game={line.game} match={match} />}
      <View className="flex-row" style={{gap: CHIP.gap}}>
        {line.rallies.map(rally => (
          <RallyChip key={rally.after.rallies} rally={rally} names={names} />
        ))}
      </View>
    </View>
  );
});

export const TimelineFoot = () => (
  <View className="h-6 rounded-b-card border border-t-0 border-rim bg-card" />
);
