import {useWindowDimensions} from 'react-native';
import {Announcer} from '../../../components/Announcer';
import {Label} from '../../../components/Label';
import {MenuGestures} from '../../../components/score/MenuGestures';
import {useScoreboard} from '../../../hooks/useScoreboard';
import {useSettings} from '../../../hooks/useStores';
import {DIAL_DP} from './dial';
import {DialFoot} from './DialFoot';
import {DialHeader} from './DialHeader';
import {SideBySideZones} from './SideBySideZones';
import {StackedZones} from './StackedZones';

function Dial({onMenu}: {onMenu(): void}) {
  const scale = useWindowDimensions().width / DIAL_DP;
  const isStacked = useSettings(state => state.watchLayout === 'stacked');
  const scoreboard = useScoreboard();
  if (!scoreboard) return null;

  const {board, score, undo, canUndo} = scoreboard;
  const hintFitsZones =
    !isStacked && !board.zones.me.banner && !board.zones.opp.banner;
  return (
    <>
      <Label headingLevel={1} className="sr-only">
        {board.title}
      </Label>
      {isStacked ? (
        <StackedZones board={board} scale={scale} onScore={score} />
      ) : (
        <SideBySideZones
          board={board}
          scale={scale}
          onScore={score}
          hint={hintFitsZones ? board.hint : null}
        />
      )}
      <DialHeader
        board={board}
        scale={scale}
        hint={hintFitsZones ? null : board.hint}
      />
      <DialFoot scale={scale} canUndo={canUndo} onUndo={undo} onMenu={onMenu} />
      <Announcer text={board.spoken} />
    </>
  );
}

export const WatchMatch = ({onMenu}: {onMenu(): void}) => (
  <MenuGestures onMenu={onMenu}>
    <Dial onMenu={onMenu} />
  </MenuGestures>
);
