import {useWindowDimensions} from 'react-native';
import {Label} from '../../../components/Label';
import {MenuGestures} from '../../../components/score/MenuGestures';
import {useScoreboard} from '../../../hooks/useScoreboard';
import {useScoreLayout} from '../../../hooks/useScoreLayout';
import {SpokenScore} from '../../scoring/SpokenScore';
import {DIAL_DP, DialScale} from './dial';
import {DialFoot} from './DialFoot';
import {DialHeader} from './DialHeader';
import {SideBySideZones} from './SideBySideZones';
import {StackedZones} from './StackedZones';

export function WatchMatch({onMenu}: {onMenu(): void}) {
  const {width} = useWindowDimensions();
  const isStacked = useScoreLayout('watchLayout') === 'stacked';
  const title = useScoreboard(board => board.title);

  return (
    <DialScale value={width / DIAL_DP}>
      <MenuGestures onMenu={onMenu}>
        <Label headingLevel={1} className="sr-only">
          {title}
        </Label>
        {isStacked ? <StackedZones /> : <SideBySideZones />}
        <DialHeader isStacked={isStacked} />
        <DialFoot onMenu={onMenu} />
        <SpokenScore />
      </MenuGestures>
    </DialScale>
  );
}
