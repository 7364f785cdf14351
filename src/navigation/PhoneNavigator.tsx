import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {enableScreens} from 'react-native-screens';
import {usePalette} from '../components/PaletteScope';
import {useTapside} from '../hooks/useStores';
import {PhoneDetail} from '../screens/phone/detail/PhoneDetail';
import {PhoneHistory} from '../screens/phone/history/PhoneHistory';
import {PhoneMatch} from '../screens/phone/match/PhoneMatch';
import {PhonePicker} from '../screens/phone/picker/PhonePicker';
import type {PhoneRoutes, PhoneTabs} from '../screens/phone/routes';
import {PhoneSettings} from '../screens/phone/settings/PhoneSettings';
import {PhoneSetup} from '../screens/phone/setup/PhoneSetup';
import {PhoneStatistics} from '../screens/phone/statistics/PhoneStatistics';
import {isInPlay} from '../store/live/liveMatch';
import {dotted} from '../utils/phrases';
import {linking} from './linking';
import {TabDock} from './TabDock';

// Off by default on the web, where the tabs behind the open one would then take keyboard focus.
enableScreens();

const Stack = createNativeStackNavigator<PhoneRoutes>();
const Tab = createBottomTabNavigator<PhoneTabs>();

function Tabs() {
  const {t} = useTranslation();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{headerShown: false}}
      tabBar={props => <TabDock {...props} />}>
      <Tab.Screen
        name="History"
        component={PhoneHistory}
        options={{title: t('history.title')}}
      />
      <Tab.Screen
        name="Statistics"
        component={PhoneStatistics}
        options={{title: t('statistics.title')}}
      />
      <Tab.Screen
        name="Settings"
        component={PhoneSettings}
        options={{title: t('settings.title')}}
      />
    </Tab.Navigator>
  );
}

export function PhoneNavigator() {
  const {t} = useTranslation();
  const {live} = useTapside();
  const {page} = usePalette();
  const navigation = useNavigationContainerRef<PhoneRoutes>();

  function resumeMatch() {
    if (isInPlay(live.getState())) navigation.navigate('Match');
  }

  return (
    <NavigationContainer
      linking={linking}
      ref={navigation}
      onReady={resumeMatch}
      theme={{
        ...DefaultTheme,
        colors: {...DefaultTheme.colors, background: page},
      }}
      documentTitle={{
        formatter: options => dotted(options?.title, t('app.name')),
      }}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="Detail"
          component={PhoneDetail}
          options={{title: t('detail.title')}}
        />
        <Stack.Screen
          name="Picker"
          component={PhonePicker}
          options={{title: t('picker.title')}}
        />
        <Stack.Screen
          name="Setup"
          component={PhoneSetup}
          options={{title: t('picker.title')}}
        />
        <Stack.Screen
          name="Match"
          component={PhoneMatch}
          options={{title: t('detail.title'), gestureEnabled: false}}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
