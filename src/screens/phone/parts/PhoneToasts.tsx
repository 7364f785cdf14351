import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {Tappable} from '../../../components/Tappable';
import {DOCK} from '../../../constants/tokens';
import {useNoticeToasts} from '../../../hooks/useNoticeToasts';
import {useLiveMatch} from '../../../hooks/useStores';
import {isInPlay} from '../../../store/live/liveMatch';
import {Note} from './Note';

const card = ({type, text1, isVisible, hide}: ToastConfigParams<unknown>) =>
  isVisible && (
    <View role="alert" aria-live="assertive" className="w-full px-5">
      <Tappable onPress={hide}>
        {type === 'error' ? (
          <Note>{text1}</Note>
        ) : (
          <Note icon="done" tone="hintText">
            {text1}
          </Note>
        )}
      </Tappable>
    </View>
  );

const config = {info: card, error: card};

/** Above the tab bar, or during a match at the top, where a toast covers neither tap zone. */
export function PhoneToasts() {
  const {top, bottom} = useSafeAreaInsets();
  const position = useLiveMatch(isInPlay) ? 'top' : 'bottom';
  useNoticeToasts();
  return (
    <Toast
      config={config}
      position={position}
      topOffset={top + 8}
      bottomOffset={bottom + DOCK.margin + DOCK.height + 12}
    />
  );
}
