import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Label} from '../../../components/Label';
import {useMatchSetup} from '../../../hooks/useMatchSetup';
import {Card} from '../parts/Card';
import {Chips} from '../parts/Chips';
import {InnerPage} from '../parts/InnerPage';
import {NameField} from '../parts/NameField';
import {PhoneFields} from '../parts/PhoneFields';
import type {PhoneScreenProps} from '../routes';

export function PhoneSetup({navigation, route}: PhoneScreenProps<'Setup'>) {
  const {t} = useTranslation();
  const setup = useMatchSetup(route.params.sport, () => {
    navigation.popToTop();
    navigation.navigate('Match');
  });

  return (
    <InnerPage
      title={setup.title}
      actions={[
        {label: t('setup.start'), variant: 'lime', onPress: setup.start},
      ]}>
      <Card>
        <NameField
          control={setup.control}
          name="opponentLabel"
          label={t('opponent.label')}
          offersEarlier
        />
        <PhoneFields fields={[setup.firstServer, ...setup.options]} />
      </Card>
      <Card title={t('setup.rules')}>
        <Label size="small" tone="quiet" className="-mt-2">
          {setup.rulesInWords}
        </Label>
        {setup.preset && (
          <View className="gap-1.5">
            <Label weight="medium">{setup.preset.label}</Label>
            <Chips field={setup.preset} bleed={16} />
          </View>
        )}
        <PhoneFields fields={setup.ruleFields} attempts={setup.attempts} />
      </Card>
    </InnerPage>
  );
}
