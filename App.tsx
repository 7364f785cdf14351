import {StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import './global.css';
import './i18n.config';
import {PaletteScope} from './src/components/PaletteScope';
import {useSystemPalette} from './src/components/useSystemPalette';
import {PALETTES} from './src/constants/tokens';
import {TapsideScope} from './src/hooks/TapsideScope';
import {useSettings} from './src/hooks/useStores';
import {PhoneNavigator} from './src/navigation/PhoneNavigator';
import {PhoneToasts} from './src/screens/phone/parts/PhoneToasts';
import {CurrentPhone} from './src/screens/phone/parts/services';
import type {PhoneServices} from './src/services';

function Column() {
  const system = useSystemPalette();
  const palette = useSettings(({appearance}) =>
    appearance === 'system' ? system : PALETTES[appearance],
  );
  return (
    <PaletteScope palette={palette}>
      <StatusBar
        barStyle={palette === PALETTES.dark ? 'light-content' : 'dark-content'}
      />
      <View role="main" className="w-full max-w-column flex-1 self-center">
        <PhoneNavigator />
        <PhoneToasts />
      </View>
    </PaletteScope>
  );
}

export function App({services}: {services: PhoneServices}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <CurrentPhone value={services}>
          <TapsideScope services={services}>
            <Column />
          </TapsideScope>
        </CurrentPhone>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
