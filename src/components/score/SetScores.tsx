import {clsx} from 'clsx';
import {View} from 'react-native';
import {Label, type LabelProps} from '../Label';

interface Props extends Pick<LabelProps, 'size' | 'weight' | 'tone'> {
  scores: string[];
  centred?: boolean;
}

/** Set scores in a row that wraps between sets and never inside one. */
export function SetScores({
  scores,
  centred,
  weight = 'semibold',
  ...label
}: Props) {
  return (
    <View
      className={clsx(
        'flex-row flex-wrap gap-x-2',
        centred && 'justify-center',
      )}>
      {scores.map((score, index) => (
        <Label key={index} weight={weight} {...label}>
          {score}
        </Label>
      ))}
    </View>
  );
}
