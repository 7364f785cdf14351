import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/PillButton';
import {useSettingsForm} from '../../../hooks/useSettingsForm';
import {useSyncStatus} from '../../../hooks/useStores';
import {useTroubles} from '../../../hooks/useTroubles';
import {phrases} from '../../../utils/phrases';
import {WatchFields} from '../parts/WatchFields';
import {WatchPage} from '../parts/WatchPage';
import {WatchNote} from '../parts/WatchText';
import {WithQuestion} from '../parts/WithQuestion';

export function WatchSettings() {
  const {t} = useTranslation();
  const {question, watchLayout, defaults, deleteAll} = useSettingsForm('phone');
  const needsUpdate = useSyncStatus()?.peerIsNewer;
  const troubles = phrases(
    ...useTroubles(),
    needsUpdate && t('notice.peerIsNewer'),
  );

  return (
    <WithQuestion question={question}>
      <WatchPage title={t('settings.title')}>
        {troubles.map(trouble => (
          <WatchNote key={trouble} tone="dangerText">
            {trouble}
          </WatchNote>
        ))}
        <WatchFields
          fields={[
            {...watchLayout, label: t('settings.scoreLayout')},
            ...defaults,
          ]}
        />
        <PillButton {...deleteAll} />
      </WatchPage>
    </WithQuestion>
  );
}
