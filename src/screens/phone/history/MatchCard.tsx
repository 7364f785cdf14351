import {clsx} from 'clsx';
import {t} from 'i18next';
import {View} from 'react-native';
import {Label} from '../../../components/Label';
import {SetScores} from '../../../components/score/SetScores';
import {Tappable} from '../../../components/Tappable';
import type {HistoryEntry} from '../../../models/digest';
import {outcomeOf, writeSets} from '../../../utils/scoreWords';
import {writeDate} from '../../../utils/time';
import {CARD, CARD_SHADOW} from '../parts/Card';
import {IconWell} from '../parts/IconWell';
import {Tag} from '../parts/Tag';

const TAG_FILL = {won: 'me', lost: 'opp', unfinished: 'soft'} as const;

interface Props {
  entry: HistoryEntry;
  onOpen(): void;
  onDelete(): void;
}

export function MatchCard({entry: {match, digest}, onOpen, onDelete}: Props) {
  const outcome = outcomeOf(match);
  const result = t(`outcome.tag.${outcome}`);
  const scores = writeSets(digest);
  const day = writeDate(match.startedAt, 'day');

  return (
    <Tappable
      testID="match-row"
      aria-label={[
        t(`sport.${match.sport}`),
        ...scores,
        match.opponentLabel,
        day,
        result,
      ].join(', ')}
      accessibilityActions={[{name: 'delete', label: t('action.delete')}]}
      onAccessibilityAction={onDelete}
      onPress={onOpen}

      className={clsx(CARD, 'flex-row items-center gap-3 p-4')}
      style={CARD_SHADOW}>
      <IconWell name={match.sport} />
      <View className="flex-1">
        <SetScores scores={scores} size="heading" />
        <View className="flex-row">
          <Label size="small" tone="quiet" numberOfLines={1} className="shrink">
            {match.opponentLabel}
          </Label>
          <Label
            size="small"
            tone="quiet"
            className="shrink-0">{` · ${day}`}</Label>
        </View>
      </View>
      <Tag fill={TAG_FILL[outcome]}>{result}</Tag>
    </Tappable>
  );
}
