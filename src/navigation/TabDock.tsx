import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {clsx} from 'clsx';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Icon, type IconName} from '../components/Icon';
import {Label} from '../components/Label';
import {Tappable} from '../components/Tappable';
import {DOCK} from '../constants/tokens';
import type {PhoneTabs} from '../screens/phone/routes';

const TAB_ICONS: Record<keyof PhoneTabs, IconName> = {
  History: 'history',
  Statistics: 'statistics',
  Settings: 'settings',
};

interface TabProps {
  title?: string;
  icon: IconName;
  active: boolean;
  onPress(): void;
}

/** An icon that grows into an ink capsule with its title. */
function Tab({title, icon, active, onPress}: TabProps) {
  const grow = useAnimatedStyle(() => ({
    flexGrow: withTiming(active ? 2 : 1, {duration: 300}),
  }));
  return (
    <Animated.View style={[{flexBasis: 0}, grow]}>
      <Tappable
        role="tab"
        aria-label={title}
        aria-selected={active}
        onPress={onPress}
        className={clsx(
          'h-13 flex-row items-center justify-center gap-2 overflow-hidden rounded-full',
          active && 'bg-solid',
        )}>
        <Icon name={icon} size={22} tone={active ? 'onSolid' : 'quiet'} />
        {active && (
          <Label size={14} weight="semibold" tone="onSolid" numberOfLines={1}>
            {title}
          </Label>
        )}
      </Tappable>
    </Animated.View>
  );
}

export const TabDock = ({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) => (
  <View
    role="tablist"
    className="absolute flex-row items-center rounded-full border border-rim bg-sheet px-2"
    style={{
      height: DOCK.height,
      left: DOCK.margin,
      right: DOCK.margin,
      bottom: insets.bottom + DOCK.margin,
      boxShadow: '0 8px 24px rgba(0, 0, 0, 0.16)',
    }}>
    {state.routes.map(({key, name}, index) => (
      <Tab
        key={key}
        title={descriptors[key]?.options.title}
        icon={TAB_ICONS[name as keyof PhoneTabs]}
        active={index === state.index}
        onPress={() => navigation.navigate(name)}
      />
    ))}
  </View>
);
