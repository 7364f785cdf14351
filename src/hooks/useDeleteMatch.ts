import {t} from 'i18next';
import {useQuestion} from './useQuestion';
import {useHistory} from './useStores';

export function useDeleteMatch(id: string) {
  const remove = useHistory(state => state.remove);
  const {question, ask} = useQuestion();

  const askToDelete = () =>
    ask(t('history.deleteTitle'), t('history.deleteBody'), [
      {
        label: t('action.delete'),
        variant: 'danger',
        onPress: () => remove([id]),
      },
    ]);
  return {question, askToDelete};
}
