import {t} from 'i18next';
import {useHistory, useReadFault} from './useStores';

/** What to say in place of an empty list: nothing before it is read, and never "none" if it is unreadable. */
export function useEmptyMessage(whenTrulyEmpty: string) {
  const loaded = useHistory(state => state.loaded);
  const fault = useReadFault();
  if (!loaded) return null;
  return fault ? t(`notice.unreadable.${fault}`) : whenTrulyEmpty;
}
