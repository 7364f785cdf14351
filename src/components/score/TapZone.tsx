import {useTranslation} from 'react-i18next';
import type {Side} from '../../models/side';
import type {Zone} from '../../utils/scoreboard';
import {Tappable, type TappableProps} from '../Tappable';

interface Props extends Omit<TappableProps, 'onPress'> {
  zone: Zone;
  onScore(side: Side): void;
}

/** One side's half of the Match screen. A tap gives that side the rally. */
export function TapZone({
  zone: {side, name, call},
  onScore,
  ...tappable
}: Props) {
  const {t} = useTranslation();
  return (
    <Tappable
      testID={`zone-${side}`}
      aria-label={`${name} ${call}. ${t('match.addPoint')}`}
      onPress={() => onScore(side)}
      {...tappable}
    />
  );
}
