import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SetScores} from '../../../components/score/SetScores';
import {useSportPicker} from '../../../hooks/useSportPicker';
import {useMatchInPlay} from '../../../hooks/useStores';
import type {Sport} from '../../../models/sport';
import {writePosition} from '../../../utils/scoreWords';
import {WatchPage} from '../parts/WatchPage';
import {WatchRow} from '../parts/WatchRow';
import {UnsavedNote} from '../parts/WatchTroubles';
import {WithQuestion} from '../parts/WithQuestion';

const SECTIONS = ['history', 'statistics', 'settings'] as const;

interface Props {
  onPick(sport: Sport): void;
  onResume(): void;
  onOpen(section: (typeof SECTIONS)[number]): void;
}

export function WatchPicker({onPick, onResume, onOpen}: Props) {
  const {t} = useTranslation();
  const inPlay = useMatchInPlay();
  const {sports, question} = useSportPicker(onPick);

  return (
    <WithQuestion question={question}>
      <WatchPage title={t('app.name')}>
        <UnsavedNote />
        {inPlay && (
          <WatchRow
            icon="play"
            iconTone="stake"
            label={t('picker.resume')}
            detail={t(`sport.${inPlay.record.match.sport}`)}
            onPress={onResume}>
            <SetScores
              scores={writePosition(inPlay.position).slice(-2)}
              size="small"
              tone="stakeText"
            />
          </WatchRow>
        )}
        {sports.map(({sport, name, rules, pick}) => (
          <WatchRow
            key={sport}
            icon={sport}
            label={name}
            detail={rules}
            onPress={pick}
          />
        ))}
        <View className="mt-2 gap-1">
          {SECTIONS.map(section => (
            <WatchRow
              key={section}
              icon={section}
              iconTone="strong"
              label={t(`${section}.title`)}
              onPress={() => onOpen(section)}
            />
          ))}
        </View>
      </WatchPage>
    </WithQuestion>
  );
}
