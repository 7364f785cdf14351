import {t} from 'i18next';
import type {Action} from '../components/PillButton';
import type {Ask} from './useQuestion';
import {useTapside} from './useStores';

/** Returns a function that asks whether to save or discard the match in play, and then goes on. */
export function useEndMatch(ask: Ask) {
  const {live} = useTapside();

  return (title: string, afterwards?: () => void) => {
    const {current, saveUnfinished, discard} = live.getState();
    const ending = (end: () => void) => () => {
      end();
      afterwards?.();
    };
    const saveIt: Action = {
      label: t('action.save'),
      onPress: ending(saveUnfinished),
    };
    const discardIt: Action = {
      label: t('action.discard'),
      variant: 'danger',
      onPress: ending(discard),
    };

    if (current?.record.points.length)
      ask(title, t('menu.endBody'), [saveIt, discardIt]);
    else ask(title, t('menu.endBodyEmpty'), [discardIt]);
  };
}
