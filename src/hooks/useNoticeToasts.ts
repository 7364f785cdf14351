import {t} from 'i18next';
import {useEffect} from 'react';
import Toast, {type ToastShowParams} from 'react-native-toast-message';
import {useStore} from 'zustand';
import type {Notice} from '../store/notices';
import {useTapside} from './useStores';

const GOOD_NEWS: Notice['kind'][] = ['matchesArrived', 'savedAgain'];

/** `text1` is the notice in full, and `text2` in two or three words. */
function toastFor(notice: Notice): ToastShowParams {
  const count = notice.kind === 'matchesArrived' ? notice.count : 1;
  const isGood = GOOD_NEWS.includes(notice.kind);
  return {
    type: isGood ? 'info' : 'error',
    visibilityTime: isGood ? 2500 : 5000,
    text1:
      notice.kind === 'unreadable'
        ? t(`notice.unreadable.${notice.fault}`)
        : t(`notice.${notice.kind}`, {count}),
    text2: t(`noticeInBrief.${notice.kind}`, {count}),
  };
}

/** Shows each notice from storage and sync as a toast of type `info` or `error`. */
export function useNoticeToasts() {
  const latest = useStore(useTapside().notices, state => state.latest);
  useEffect(() => {
    if (latest) Toast.show(toastFor(latest));
  }, [latest]);
}
