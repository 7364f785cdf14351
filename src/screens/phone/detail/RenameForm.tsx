import {t} from 'i18next';
import {useBackKey} from '../../../components/useBackKey';
import {useNameForm} from '../../../hooks/useNameForm';
import {useHistory} from '../../../hooks/useStores';
import type {Match} from '../../../models/match';
import {ButtonPair} from '../parts/ButtonPair';
import {NameField} from '../parts/NameField';

export function RenameForm({match, onClose}: {match: Match; onClose(): void}) {
  useBackKey(onClose);
  const rename = useHistory(state => state.rename);
  const {control, save} = useNameForm(match.opponentLabel, name => {
    if (name !== match.opponentLabel) rename(match.id, name);
    onClose();
  });

  return (
    <>
      <NameField
        control={control}
        name="opponentLabel"
        label={t('opponent.label')}
        autoFocus
        offersEarlier
        onSubmit={save}
      />
      <ButtonPair
        actions={[
          {label: t('action.cancel'), variant: 'soft', onPress: onClose},
          {label: t('action.save'), onPress: save},
        ]}
      />
    </>
  );
}
