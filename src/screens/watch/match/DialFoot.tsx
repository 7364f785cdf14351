import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {FOOT_DP} from './dial';

interface Props {
  scale: number;
  canUndo: boolean;
  onUndo(): void;
  onMenu(): void;
}

export const DialFoot = memo(function DialFoot({
  scale,
  canUndo,
  onUndo,
  onMenu,
}: Props) {
  const {t} = useTranslation();
  const target = {
    className: 'items-center justify-center rounded-full pb-1.5',
    style: {width: (FOOT_DP + 4) * scale, height: FOOT_DP * scale},
  };
  return (
    <View className="flex-row justify-center">
      <Tappable
        aria-label={t('match.undo')}
        disabled={!canUndo}
        onPress={onUndo}
        {...target}>
        <Icon name="undo" size={24 * scale} />
      </Tappable>
      <Tappable aria-label={t('match.menu')} onPress={onMenu} {...target}>
        <Icon name="menu" size={24 * scale} />
      </Tappable>
    </View>
  );
});
