import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/PillButton';
import {useSettingsForm} from '../../../hooks/useSettingsForm';
import {useSyncStatus} from '../../../hooks/useStores';
import {WatchFields} from '../parts/WatchFields';
import {WatchPage} from '../parts/WatchPage';
import {WatchNote} from '../parts/WatchText';
import {WatchTroubles} from '../parts/WatchTroubles';
import {WithQuestion} from '../parts/WithQuestion';

export function WatchSettings() {
  const {t} = useTranslation();
  const {question, watchLayout, defaults, deleteAll} = useSettingsForm('phone');
  const needsUpdate = useSyncStatus()?.peerIsNewer;

  return (
    <WithQuestion question={question}>
      <WatchPage title={t('settings.title')}>
        <WatchTroubles />
        {needsUpdate && (
          <WatchNote tone="dangerText">{t('notice.peerIsNewer')}</WatchNote>
        )}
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
