import {clsx} from 'clsx';
import {View} from 'react-native';
import type {ChoiceField} from '../../../components/form/fields';
import {Icon} from '../../../components/Icon';
import {Label} from '../../../components/Label';
import {SIDE_FILL} from '../../../components/score/sideColors';
import {SCORE_LAYOUTS} from '../../../models/settings';
import {SIDES} from '../../../models/side';
import {Radio} from '../parts/Radio';

const OUTLINES = {
  phone: 'w-12 rounded-[10px] p-1',
  watch: 'w-16 rounded-full py-3',
};
const EXAMPLE = {me: '30', opp: '15'};

/** The two score layouts, each as a small picture of the device. */
export const LayoutPicker = ({
  field: {label, options},
  device,
}: {
  field: ChoiceField;
  device: keyof typeof OUTLINES;
}) => (
  <View className="gap-1.5">
    <Label weight="medium">{label}</Label>
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {options.map((option, index) => (
        <Radio
          key={option.label}
          option={option}
          className={clsx(
            'flex-1 items-center gap-1.5 rounded-field border-2 bg-soft p-2.5',
            option.chosen ? 'border-meMark' : 'border-transparent',
          )}>
          <View
            aria-hidden
            className={clsx(
              'h-16 gap-0.5 overflow-hidden bg-ink',
              OUTLINES[device],
              SCORE_LAYOUTS[index] === 'sideBySide' && 'flex-row',
            )}>
            {SIDES.map(side => (
              <View
                key={side}
                className={clsx(
                  'flex-1 items-center justify-center rounded-[5px]',
                  SIDE_FILL[side],
                )}>
                <Label size={12} weight="bold" tone="ink">
                  {EXAMPLE[side]}
                </Label>
              </View>
            ))}
          </View>
          <Label size="small" weight="semibold">
            {option.label}
          </Label>
          {option.chosen && (
            <View className="absolute right-1.5 top-1.5">
              <Icon name="done" tone="meMark" size={18} />
            </View>
          )}
        </Radio>
      ))}
    </View>
  </View>
);
