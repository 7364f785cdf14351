import {useContext, useEffect, useEffectEvent, useRef, useState} from 'react';
import {useWindowDimensions, type ScrollViewProps} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {IsOnTop} from './StackedPage';
import {useShell} from './shell';

/** A scroll event this soon after a turn of the crown may describe an earlier turn. */
const SCROLL_LAG_MS = 150;

/** What a scrolling watch page needs: the crown, margins that clear a round bezel, and its progress. */
export function useWristScroll(scrollTo: (offset: number) => void) {
  const shell = useShell();
  const isOnTop = useContext(IsOnTop);
  const {width, height} = useWindowDimensions();
  const offset = useRef(0);
  const turnedAt = useRef(0);
  const [range, setRange] = useState(0);
  const progress = useSharedValue(0);

  const turn = useEffectEvent((distance: number) => {
    offset.current = Math.min(Math.max(offset.current + distance, 0), range);
    turnedAt.current = Date.now();
    scrollTo(offset.current);
  });
  useEffect(
    () => (isOnTop ? shell.onCrown(distance => turn(distance)) : undefined),
    [shell, isOnTop],
  );

  const scrollProps = {
    showsVerticalScrollIndicator: false,
    scrollEventThrottle: 16,
    tabIndex: 0,
    contentContainerStyle: {
      gap: 4,
      paddingHorizontal: width * 0.052,
      paddingTop: shell.isRound ? height * 0.09 : 10,
      paddingBottom: shell.isRound ? height * 0.26 : 12,
    },
    onContentSizeChange: (_width, contentHeight) =>
      setRange(Math.max(contentHeight - height, 0)),
    onScroll({nativeEvent}) {
      const {y} = nativeEvent.contentOffset;
      if (Date.now() - turnedAt.current > SCROLL_LAG_MS) offset.current = y;
      progress.set(range > 0 ? Math.min(y / range, 1) : 0);
    },
  } satisfies ScrollViewProps;

  return {scrollProps, progress, scrolls: range > 0};
}
