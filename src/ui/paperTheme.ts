import { configureFonts, DefaultTheme } from 'react-native-paper';
import { color, font } from './theme';

export const paperTheme = {
  ...DefaultTheme,
  fonts: configureFonts({ config: { fontFamily: font.bold, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
    primary: color.accent,
    onPrimary: color.card,
    secondaryContainer: color.highlight,
    onSecondaryContainer: color.accent,
    background: color.page,
    surface: color.card,
    onSurface: color.text,
    onSurfaceVariant: color.secondary,
    surfaceDisabled: color.inset,
    onSurfaceDisabled: color.secondary,
    outline: color.line,
    error: color.error,
    backdrop: color.scrim,
  },
};
