import {memo} from 'react';
import {Label, type LabelProps} from '../../../components/Label';

/** The Match screen's small text: 12 dp on the smallest watch. */
export const DialText = memo(function DialText({
  scale,
  ...label
}: LabelProps & {scale: number}) {
  return <Label size={12 * scale} weight="semibold" {...label} />;
});
