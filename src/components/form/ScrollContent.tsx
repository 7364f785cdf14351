import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import {View} from 'react-native';

const ROOM_ABOVE_DP = 36;

const BringIntoView = createContext<(view: View) => void>(() => {});

interface Props {
  scroller: RefObject<{scrollTo(position: {y: number}): void} | null>;
  className: string;
  children: ReactNode;
}

/** The content of a scrolling view, which lets a field inside it scroll to its error. */
export function ScrollContent({scroller, className, children}: Props) {
  const content = useRef<View>(null);
  const bringIntoView = useCallback(
    (view: View) => {
      if (content.current)
        view.measureLayout(content.current, (_x, y) =>
          scroller.current?.scrollTo({y: y - ROOM_ABOVE_DP}),
        );
    },
    [scroller],
  );
  return (
    <View ref={content} collapsable={false} className={className}>
      <BringIntoView value={bringIntoView}>{children}</BringIntoView>
    </View>
  );
}

/** A ref for a field's view. Each attempt to submit scrolls to it while it has an error. */
export function useScrollToError(hasError: boolean, attempts: number) {
  const view = useRef<View>(null);
  const bringIntoView = useContext(BringIntoView);
  const showError = useEffectEvent(() => {
    if (hasError && view.current) bringIntoView(view.current);
  });
  useEffect(() => showError(), [attempts]);
  return view;
}
