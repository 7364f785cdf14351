import type {TimelineGame, TimelineRally} from '../../../engine';
import {CHIP} from './RallyChip';

/** One line of chips. The timeline is cut into these so that a list draws only the ones in view. */
export interface TimelineLine {
  game: TimelineGame;
  rallies: TimelineRally[];
  opensGame: boolean;
  opensSet: boolean;
}

export function linesOf(games: TimelineGame[], width: number): TimelineLine[] {
  const perLine = Math.max(
    1,
    Math.floor((width + CHIP.gap) / (CHIP.width + CHIP.gap)),
  );
  return games.flatMap((game, index) =>
    Array.from(
      {length: Math.ceil(game.rallies.length / perLine)},
      (_, line) => ({
        game,
        rallies: game.rallies.slice(line * perLine, (line + 1) * perLine),
        opensGame: line === 0,
        opensSet: line === 0 && games[index - 1]?.set !== game.set,
      }),
    ),
  );
}
