import {t} from 'i18next';
import {FigureRows} from '../../../components/FigureRows';
import {useSyncStatus} from '../../../hooks/useStores';
import {writeCount} from '../../../utils/figures';
import {writeDate} from '../../../utils/time';
import {Card} from '../parts/Card';
import {Note} from '../parts/Note';
import {Tag} from '../parts/Tag';

export function SyncCard() {
  const status = useSyncStatus();
  if (!status) return null;
  const {connected, waiting, lastSyncedAt, peerIsNewer} = status;

  return (
    <Card
      testID="sync"
      title={t('sync.title')}
      aside={
        <Tag fill={connected ? 'hint' : 'soft'}>
          {t(connected ? 'sync.connected' : 'sync.apart')}
        </Tag>
      }>
      <FigureRows
        figures={[
          {
            label: t('sync.waiting'),
            value: waiting > 0 ? writeCount(waiting) : t('sync.none'),
          },
          {
            label: t('sync.last'),
            value: lastSyncedAt
              ? writeDate(lastSyncedAt, 'moment')
              : t('sync.never'),
          },
        ]}
      />
      {peerIsNewer && <Note>{t('notice.peerIsNewer')}</Note>}
    </Card>
  );
}
