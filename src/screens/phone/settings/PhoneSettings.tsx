import {useTranslation} from 'react-i18next';
import project from '../../../../package.json';
import {choiceField} from '../../../components/form/fields';
import {Icon} from '../../../components/Icon';
import {Label} from '../../../components/Label';
import {PillButton} from '../../../components/PillButton';
import {useNameForm} from '../../../hooks/useNameForm';
import {useSettingsForm} from '../../../hooks/useSettingsForm';
import {useSettings, useTapside} from '../../../hooks/useStores';
import {preferencesSchema} from '../../../models/settings';
import {Card} from '../parts/Card';
import {NameField} from '../parts/NameField';
import {PhoneFields} from '../parts/PhoneFields';
import {QuestionSheet} from '../parts/QuestionSheet';
import {TabPage} from '../parts/TabPage';
import {LayoutPicker} from './LayoutPicker';
import {SyncCard} from './SyncCard';

export function PhoneSettings() {
  const {t} = useTranslation();
  const {hasLink} = useTapside();
  const {appearance, defaultOpponent, change} = useSettings(state => state);
  const {phoneLayout, watchLayout, defaults, deleteAll, question} =
    useSettingsForm('watch');
  const opponent = useNameForm(
    defaultOpponent,
    name => name !== defaultOpponent && change('defaultOpponent', name),
  );
  const themes = preferencesSchema.shape.appearance.options.map(
    theme => [theme, t(`settings.theme.${theme}`)] as const,
  );

  return (
    <TabPage title={t('settings.title')} hue="hint">
      <SyncCard />
      <Card title={t('settings.display')}>
        <LayoutPicker field={phoneLayout} device="phone" />
        {hasLink && <LayoutPicker field={watchLayout} device="watch" />}
        <PhoneFields
          fields={[
            choiceField(t('settings.appearance'), appearance, themes, theme =>
              change('appearance', theme),
            ),
          ]}
        />
      </Card>
      <Card title={t('settings.newMatches')}>
        <NameField
          control={opponent.control}
          name="opponentLabel"
          label={t('settings.defaultOpponent')}
          onLeave={opponent.save}
        />
        <PhoneFields fields={defaults} />
      </Card>
      <Card
        title={t('settings.privacyTitle')}
        aside={<Icon name="privacy" tone="meMark" size={24} />}>
        <Label tone="quiet">{t('settings.privacy')}</Label>
        {hasLink && <Label tone="quiet">{t('settings.privacyOfLink')}</Label>}
        <PillButton icon="trash" {...deleteAll} />
      </Card>
      <Label size="small" tone="quiet" className="text-center">
        {t('settings.version', {version: project.version})}
      </Label>
      <QuestionSheet question={question} />
    </TabPage>
  );
}
