import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Label} from '../../../components/Label';
import {Tappable} from '../../../components/Tappable';
import {useSportPicker} from '../../../hooks/useSportPicker';
import {CARD, CARD_SHADOW} from '../parts/Card';
import {IconWell} from '../parts/IconWell';
import {InnerPage} from '../parts/InnerPage';
import {QuestionSheet} from '../parts/QuestionSheet';
import type {PhoneScreenProps} from '../routes';

export function PhonePicker({navigation}: PhoneScreenProps<'Picker'>) {
  const {t} = useTranslation();
  const {sports, question} = useSportPicker(sport =>
    navigation.navigate('Setup', {sport}),
  );

  return (
    <InnerPage title={t('picker.title')}>
      <View className="gap-3">
        {sports.map(({sport, name, rules, pick}) => (
          <Tappable
            key={sport}
            onPress={pick}
            className={clsx(CARD, 'flex-row items-center gap-3 p-4')}
            style={CARD_SHADOW}>
            <IconWell name={sport} />
            <View className="flex-1">
              <Label size="heading" weight="semibold">
                {name}
              </Label>
              <Label size="small" tone="quiet">
                {rules}
              </Label>
            </View>
            <Icon name="forward" tone="quiet" />
          </Tappable>
        ))}
      </View>
      <QuestionSheet question={question} />
    </InnerPage>
  );
}
