import {useIsFocused} from '@react-navigation/native';
import {t} from 'i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Label} from '../../../components/Label';
import {SetScores} from '../../../components/score/SetScores';
import {Tappable} from '../../../components/Tappable';
import {useLiveMatch} from '../../../hooks/useStores';
import {isInPlay} from '../../../store/live/liveMatch';
import {dotted} from '../../../utils/phrases';
import {writePosition} from '../../../utils/scoreWords';
import {usePhoneNavigation} from '../routes';

export function ResumeCard() {
  const navigation = usePhoneNavigation();
  // Under the Match screen it stays out of the way, so that no tap redraws it.
  const isInView = useIsFocused();
  const inPlay = useLiveMatch(
    state => isInView && isInPlay(state) && state.current,
  );
  if (!inPlay) return null;
  const {sport, opponentLabel} = inPlay.record.match;

  return (
    <Tappable
      accessibilityHint={t('picker.resume')}
      onPress={() => navigation.navigate('Match')}
      className="flex-row items-center gap-3 rounded-card bg-me p-4">
      <View className="flex-1">
        <Label size="small" weight="semibold" tone="ink">
          {t('picker.inPlay')}
        </Label>
        <SetScores
          scores={writePosition(inPlay.position)}
          size="figure"
          weight="bold"
          tone="ink"
        />
        <Label size="small" tone="ink" numberOfLines={1}>
          {dotted(t(`sport.${sport}`), opponentLabel)}
        </Label>
      </View>
      <View className="size-12 items-center justify-center rounded-full bg-ink">
        <Icon name="play" tone="me" />
      </View>
    </Tappable>
  );
}
