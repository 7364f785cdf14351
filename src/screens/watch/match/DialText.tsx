import {Label, type LabelProps} from '../../../components/Label';
import {useDialScale} from './dial';

/** The Match screen's small text: 12 dp on the smallest watch. */
export const DialText = (label: LabelProps) => (
  <Label size={12 * useDialScale()} weight="semibold" {...label} />
);
