// One import for each icon, because Metro would bundle the whole set from the package's index.
import Activity from 'iconsax-react-nativejs/dist/esm/Activity';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import ArrowForward from 'iconsax-react-nativejs/dist/esm/ArrowForward';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import ArrowUp2 from 'iconsax-react-nativejs/dist/esm/ArrowUp2';
import Back from 'iconsax-react-nativejs/dist/esm/Back';
import Chart2 from 'iconsax-react-nativejs/dist/esm/Chart2';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import ExportCurve from 'iconsax-react-nativejs/dist/esm/ExportCurve';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import HeartSlash from 'iconsax-react-nativejs/dist/esm/HeartSlash';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import More from 'iconsax-react-nativejs/dist/esm/More';
import Play from 'iconsax-react-nativejs/dist/esm/Play';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import Setting4 from 'iconsax-react-nativejs/dist/esm/Setting4';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import Watch from 'iconsax-react-nativejs/dist/esm/Watch';

/** Things and places. */
const FILLED = {
  close: CloseCircle,
  done: TickCircle,
  edit: Edit2,
  end: Flag,
  energy: Flash,
  heart: Heart,
  heartOff: HeartSlash,
  history: Clock,
  home: Home2,
  matches: Cup,
  play: Play,
  points: Activity,
  privacy: ShieldTick,
  settings: Setting4,
  statistics: Chart2,
  time: Timer1,
  trash: Trash,
  warning: Danger,
  watch: Watch,
};

/** Arrows and signs. */
export const THIN = {
  add: Add,
  back: ArrowLeft2,
  fold: ArrowUp2,
  forward: ArrowRight2,
  menu: More,
  redo: ArrowForward,
  reset: Refresh,
  share: ExportCurve,
  subtract: Minus,
  swap: ArrowSwapHorizontal,
  undo: Back,
  unfold: ArrowDown2,
};

export const ICONS = {...FILLED, ...THIN};
