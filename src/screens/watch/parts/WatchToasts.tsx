import {clsx} from 'clsx';
import {View} from 'react-native';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {Label} from '../../../components/Label';
import {useNoticeToasts} from '../../../hooks/useNoticeToasts';

/** One short line above the score. Taps go through it, and a screen reader hears the whole notice. */
const pill = ({type, text1, text2, isVisible}: ToastConfigParams<unknown>) =>
  isVisible && (
    <View
      role="alert"
      aria-live="assertive"
      aria-label={text1}
      className={clsx(
        'pointer-events-none rounded-full px-1.5 py-0.5',
        type === 'error' ? 'bg-danger' : 'bg-hint',
      )}>
      <Label size={12} weight="semibold" tone="ink">
        {text2}
      </Label>
    </View>
  );

const config = {info: pill, error: pill};

export function WatchToasts() {
  useNoticeToasts();
  return <Toast config={config} topOffset={7} swipeable={false} />;
}
