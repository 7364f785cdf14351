import {t} from 'i18next';
import {phrases} from '../utils/phrases';
import {useIsUnsaved, useReadFault} from './useStores';

/** What is wrong with storage now, in words, for as long as it lasts. */
export function useTroubles() {
  const isUnsaved = useIsUnsaved();
  const fault = useReadFault();
  return phrases(
    isUnsaved && t('notice.saveFailed'),
    fault && t(`notice.unreadable.${fault}`),
  );
}
