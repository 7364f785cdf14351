import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Label} from '../../src/components/Label';
import {PaletteScope} from '../../src/components/PaletteScope';
import {PillButton} from '../../src/components/PillButton';
import {useSystemPalette} from '../../src/components/useSystemPalette';

export function OtherTab({onTakeOver}: {onTakeOver(): void}) {
  const {t} = useTranslation();
  return (
    <PaletteScope palette={useSystemPalette()}>
      <View
        role="main"
        className="flex-1 items-center justify-center gap-2 px-7">
        <Label
          headingLevel={1}
          size="heading"
          weight="semibold"
          className="text-center">
          {t('otherTab.title')}
        </Label>
        <Label size="small" tone="quiet" className="text-center">
          {t('otherTab.body')}
        </Label>
        <PillButton label={t('otherTab.takeOver')} onPress={onTakeOver} />
      </View>
    </PaletteScope>
  );
}
