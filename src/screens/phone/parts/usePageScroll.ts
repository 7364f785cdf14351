import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Props for a page's scrolling view. `clearance` is what floats over the page's foot. */
export function usePageScroll(clearance = 0) {
  const {bottom} = useSafeAreaInsets();
  return {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: 20,
      paddingBottom: bottom + clearance + 20,
    },
  } as const;
}
