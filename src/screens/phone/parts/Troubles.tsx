import {useTroubles} from '../../../hooks/useTroubles';
import {Note} from './Note';

export const Troubles = () =>
  useTroubles().map(trouble => <Note key={trouble}>{trouble}</Note>);
