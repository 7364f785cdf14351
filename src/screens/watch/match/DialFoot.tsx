import {t} from 'i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {InstantButton} from '../../../components/InstantButton';
import {Tappable} from '../../../components/Tappable';
import {useUndo} from '../../../hooks/useScoreboard';
import {FOOT_DP, useDialScale} from './dial';

export function DialFoot({onMenu}: {onMenu(): void}) {
  const scale = useDialScale();
  const undo = useUndo();
  const target = {
    className: 'items-center justify-center rounded-full pb-1.5',
    style: {width: (FOOT_DP + 4) * scale, height: FOOT_DP * scale},
  };
  return (
    <View className="flex-row justify-center">
      <InstantButton aria-label={t('match.undo')} {...undo} {...target}>
        <Icon name="undo" size={24 * scale} />
      </InstantButton>
      <Tappable aria-label={t('match.menu')} onPress={onMenu} {...target}>
        <Icon name="menu" size={24 * scale} />
      </Tappable>
    </View>
  );
}
