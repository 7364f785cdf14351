import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {matchFormSchema} from '../models/matchForm';

const resolver = zodResolver(matchFormSchema.pick({opponentLabel: true}));

/** A form of an opponent's name alone. `onSave` hears only of valid names. */
export function useNameForm(
  opponentLabel: string,
  onSave: (name: string) => void,
) {
  const {control, handleSubmit} = useForm({
    resolver,
    values: {opponentLabel},
    mode: 'onChange',
  });
  return {control, save: handleSubmit(values => onSave(values.opponentLabel))};
}
