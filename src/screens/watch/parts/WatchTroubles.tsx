import {t} from 'i18next';
import {useIsUnsaved} from '../../../hooks/useStores';
import {useTroubles} from '../../../hooks/useTroubles';
import {WatchNote} from './WatchText';

export const WatchTroubles = () =>
  useTroubles().map(trouble => (
    <WatchNote key={trouble} tone="dangerText">
      {trouble}
    </WatchNote>
  ));

export const UnsavedNote = () =>
  useIsUnsaved() && (
    <WatchNote tone="dangerText">{t('notice.saveFailed')}</WatchNote>
  );
