import {Announcer} from '../../components/Announcer';
import {useScoreboard} from '../../hooks/useScoreboard';

/** Tells a screen reader the score and the server after each point. */
export function SpokenScore() {
  const spoken = useScoreboard(board => board.spoken);
  return spoken !== null && <Announcer text={spoken} />;
}
