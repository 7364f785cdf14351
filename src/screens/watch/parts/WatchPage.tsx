import {useRef, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {ScrollContent} from '../../../components/form/ScrollContent';
import {ScrollIndicator} from './ScrollIndicator';
import {useWristScroll} from './useWristScroll';
import {WatchTitle} from './WatchText';

export function WatchPage({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}) {
  const scroller = useRef<ScrollView>(null);
  const {scrollProps, progress, scrolls} = useWristScroll(y =>
    scroller.current?.scrollTo({y, animated: false}),
  );

  return (
    <View className="flex-1">
      <ScrollView ref={scroller} {...scrollProps}>
        <ScrollContent scroller={scroller} className="gap-1">
          {title !== undefined && <WatchTitle>{title}</WatchTitle>}
          {children}
        </ScrollContent>
      </ScrollView>
      {scrolls && <ScrollIndicator progress={progress} />}
    </View>
  );
}
