import {useColorScheme} from 'react-native';
import {PALETTES} from '../constants/tokens';

export const useSystemPalette = () =>
  useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
