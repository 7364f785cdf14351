import {vars} from 'nativewind';
import {createContext, useContext, useMemo, type ReactNode} from 'react';
import {View} from 'react-native';
import {PALETTES, type Palette} from '../constants/tokens';

const CurrentPalette = createContext(PALETTES.light);

/** Raw colours, for what takes no class name: SVG, icons and sheets. */
export const usePalette = () => useContext(CurrentPalette);

interface Props {
  palette: Palette;
  className?: string;
  children?: ReactNode;
}

/** Colour classes inside it take this palette's values. */
export function PaletteScope({
  palette,
  className = 'flex-1 bg-page',
  children,
}: Props) {
  const variables = useMemo(() => vars(palette), [palette]);
  return (
    <CurrentPalette value={palette}>
      <View style={variables} className={className}>
        {children}
      </View>
    </CurrentPalette>
  );
}
