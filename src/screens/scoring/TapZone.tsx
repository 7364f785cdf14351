import {
  InstantButton,
  type InstantButtonProps,
} from '../../components/InstantButton';
import {useScoreboard} from '../../hooks/useScoreboard';
import {useLiveMatch} from '../../hooks/useStores';
import type {Side} from '../../models/side';

/** One side's half of the Match screen. A tap gives that side the rally. */
export function TapZone({
  side,
  ...button
}: Omit<InstantButtonProps, 'onPress'> & {side: Side}) {
  const score = useLiveMatch(state => state.score);
  const label = useScoreboard(({zones}) => zones[side].spoken);
  return (
    <InstantButton
      testID={`zone-${side}`}
      aria-label={label ?? undefined}
      onPress={() => score(side)}
      {...button}
    />
  );
}
