import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import './global.css';
import './i18n.config';
import {PaletteScope} from './src/components/PaletteScope';
import {PALETTES} from './src/constants/tokens';
import {TapsideScope} from './src/hooks/TapsideScope';
import {WatchNavigator} from './src/navigation/WatchNavigator';
import {Glance} from './src/screens/watch/match/Glance';
import {CurrentShell} from './src/screens/watch/parts/shell';
import {WatchToasts} from './src/screens/watch/parts/WatchToasts';
import type {WatchServices} from './src/services';

export function WatchApp({services}: {services: WatchServices}) {
  return (
    <GestureHandlerRootView>
      <PaletteScope palette={PALETTES.watch}>
        <CurrentShell value={services.shell}>
          <TapsideScope services={services}>
            <View role="main" className="flex-1">
              <WatchNavigator />
              <WatchToasts />
            </View>
            <Glance />
          </TapsideScope>
        </CurrentShell>
      </PaletteScope>
    </GestureHandlerRootView>
  );
}
