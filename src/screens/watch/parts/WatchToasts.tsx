import {clsx} from 'clsx';
import {View} from 'react-native';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {Label} from '../../../components/Label';
import {useNoticeToasts} from '../../../hooks/useNoticeToasts';

/** Taps go through it to the zones below, so a notice never costs a point. */
const card = ({type, text1, isVisible}: ToastConfigParams<unknown>) =>
  isVisible && (
    <View
      role="alert"
      className={clsx(
        'pointer-events-none w-[76%] rounded-field border bg-sheet px-2 py-1.5',
        type === 'error' ? 'border-danger' : 'border-hint',
      )}>
      <Label size="small" className="text-center">
        {text1}
      </Label>
    </View>
  );

const config = {info: card, error: card};

export function WatchToasts() {
  useNoticeToasts();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={34}
      swipeable={false}
    />
  );
}
