import {Label, type LabelProps} from '../../../components/Label';

/** Narrow enough for the top of a round screen. */
export const WatchTitle = (label: LabelProps) => (
  <Label
    headingLevel={1}
    weight="semibold"
    className="mx-[16%] mb-1 text-center"
    {...label}
  />
);

export const WatchNote = (label: LabelProps) => (
  <Label
    size="small"
    tone="quiet"
    className="mx-2 mb-1 text-center"
    {...label}
  />
);
