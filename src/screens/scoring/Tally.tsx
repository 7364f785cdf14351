import {Label} from '../../components/Label';
import {useScoreboard} from '../../hooks/useScoreboard';

/** The bright figure above the zones: the games, or in side-out doubles the three-number call. */
export function Tally({size}: {size: number}) {
  const tally = useScoreboard(board => board.threeNumberCall ?? board.tally);
  const type = {size, weight: 'bold'} as const;
  return (
    tally && (
      <Label testID="tally" {...type}>
        {typeof tally === 'string' ? (
          tally
        ) : (
          <>
            <Label {...type} tone="meText">
              {tally.me}
            </Label>
            –
            <Label {...type} tone="oppText">
              {tally.opp}
            </Label>
          </>
        )}
      </Label>
    )
  );
}
