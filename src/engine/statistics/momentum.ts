import type {TimelineGame} from '../timeline';

/** My lead in rallies at the start and after each one, each side's largest lead, and where the sets lie. */
export function momentumOf(games: readonly TimelineGame[]) {
  const leads = [0];
  const largest = {me: 0, opp: 0};
  const sets: {from: number; rallies: number}[] = [];
  let lead = 0;

  for (const game of games) {
    const set = (sets[game.set] ??= {from: leads.length - 1, rallies: 0});
    set.rallies += game.rallies.length;
    for (const {winner} of game.rallies) {
      lead += winner === 'me' ? 1 : -1;
      leads.push(lead);
      largest.me = Math.max(largest.me, lead);
      largest.opp = Math.max(largest.opp, -lead);
    }
  }
  return {leads, largest, sets};
}
