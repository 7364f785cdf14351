import type {ChoiceField} from '../../../components/form/fields';
import {Tappable, type TappableProps} from '../../../components/Tappable';

interface Props extends Omit<TappableProps, 'onPress'> {
  option: ChoiceField['options'][number];
}

export const Radio = ({option, ...look}: Props) => (
  <Tappable
    role="radio"
    aria-checked={option.chosen}
    onPress={option.choose}
    {...look}
  />
);
