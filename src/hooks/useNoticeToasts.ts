import {t} from 'i18next';
import {useEffect} from 'react';
import Toast, {type ToastShowParams} from 'react-native-toast-message';
import {useStore} from 'zustand';
import type {Notice} from '../store/notices';
import {useTapside} from './useStores';

const news = (text1: string): ToastShowParams => ({
  type: 'info',
  text1,
  visibilityTime: 2500,
});
const trouble = (text1: string): ToastShowParams => ({
  type: 'error',
  text1,
  visibilityTime: 5000,
});

function toastFor(notice: Notice) {
  switch (notice.kind) {
    case 'matchesArrived':
      return news(t('notice.matchesArrived', {count: notice.count}));
    case 'savedAgain':
      return news(t('notice.savedAgain'));
    case 'saveFailed':
      return trouble(t('notice.saveFailed'));
    case 'peerIsNewer':
      return trouble(t('notice.peerIsNewer'));
    case 'unreadable':
      return trouble(t(`notice.unreadable.${notice.fault}`));
  }
}

/** Shows each notice from storage and sync as a toast of type `info` or `error`. */
export function useNoticeToasts() {
  const latest = useStore(useTapside().notices, state => state.latest);
  useEffect(() => {
    if (latest) Toast.show(toastFor(latest));
  }, [latest]);
}
