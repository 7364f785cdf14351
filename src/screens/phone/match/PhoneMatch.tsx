import {memo, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MenuGestures} from '../../../components/score/MenuGestures';
import {TouchShield} from '../../../components/TouchShield';
import {InPlay} from '../../../hooks/InPlay';
import {useUndo} from '../../../hooks/useScoreboard';
import {useEndedMatch, useLiveMatch} from '../../../hooks/useStores';
import {Backdrop} from '../parts/Backdrop';
import {ButtonPair} from '../parts/ButtonPair';
import {BackButton} from '../parts/InnerHeader';
import {usePhone} from '../parts/services';
import type {PhoneScreenProps} from '../routes';
import {PhoneSummary} from '../summary/PhoneSummary';
import {MenuSheet} from './MenuSheet';
import {PhoneScoreboard} from './PhoneScoreboard';

const Scoring = memo(function Scoring() {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const undo = useUndo();
  const [menuOpen, setMenuOpen] = useState(false);
  const {keepAwake} = usePhone();
  useEffect(() => keepAwake(), [keepAwake]);

  return (
    <Backdrop hue="me">
      <View className="flex-1 gap-3 px-5" style={{paddingBottom: bottom + 16}}>
        <View className="absolute left-5 top-3 z-10">
          <BackButton />
        </View>
        <MenuGestures onMenu={() => setMenuOpen(true)}>
          <PhoneScoreboard />
        </MenuGestures>
        <ButtonPair
          actions={[
            {
              icon: 'undo',
              label: t('match.undo'),
              variant: 'soft',
              instant: true,
              ...undo,
            },
            {
              icon: 'menu',
              label: t('match.menu'),
              variant: 'soft',
              onPress: () => setMenuOpen(true),
            },
          ]}
        />
      </View>
      {!menuOpen && <TouchShield />}
      {menuOpen && (
        <InPlay>
          {match => (
            <MenuSheet match={match} onClose={() => setMenuOpen(false)} />
          )}
        </InPlay>
      )}
    </Backdrop>
  );
});

/** The match in play, then its summary. The screen closes once there is neither. */
export function PhoneMatch({navigation}: PhoneScreenProps<'Match'>) {
  const hasMatch = useLiveMatch(state => state.current !== null);
  const ended = useEndedMatch();

  useEffect(() => {
    if (!hasMatch) navigation.popTo('Tabs');
  }, [hasMatch, navigation]);

  if (ended) return <PhoneSummary record={ended} />;
  return hasMatch && <Scoring />;
}
