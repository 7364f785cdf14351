import type {Scoreboard} from '../../utils/scoreboard';
import {Label} from '../Label';

/** The bright figure above the zones: the games, or in side-out doubles the three-number call. */
export function Tally({
  board: {tally, threeNumberCall},
  size,
}: {
  board: Scoreboard;
  size: number;
}) {
  return (
    <Label testID="tally" size={size} weight="bold">
      {threeNumberCall ?? (
        <>
          <Label size={size} weight="bold" tone="meText">
            {tally.me}
          </Label>
          –
          <Label size={size} weight="bold" tone="oppText">
            {tally.opp}
          </Label>
        </>
      )}
    </Label>
  );
}
