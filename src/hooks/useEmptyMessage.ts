import {useTranslation} from 'react-i18next';
import {useHistory, useReadFault} from './useStores';

/** What to say in place of an empty list: nothing before it is read, and never "none" if it is unreadable. */
export function useEmptyMessage(whenTrulyEmpty: string) {
  const {t} = useTranslation();
  const loaded = useHistory(state => state.loaded);
  const fault = useReadFault();
  if (!loaded) return null;
  return fault ? t(`notice.unreadable.${fault}`) : whenTrulyEmpty;
}
