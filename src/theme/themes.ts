import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from "react-native-paper";

import { darkPalette, lightPalette, type Palette } from "./palettes";
import { FONT_FAMILIES, TEXT_VARIANTS } from "./typography";

interface AppTheme extends MD3Theme {
  palette: Palette;
  navigation: NavigationTheme;
}

// Paper's variants set a weight of 500, which the single-weight families lack.
const PAPER_FONT_BASE = { fontWeight: "400", letterSpacing: 0 } as const;

const paperFonts: MD3Theme["fonts"] = {
  ...configureFonts({
    config: { ...PAPER_FONT_BASE, fontFamily: FONT_FAMILIES.regular },
  }),
  bodyLarge: { ...PAPER_FONT_BASE, ...TEXT_VARIANTS.body },
  bodyMedium: { ...PAPER_FONT_BASE, ...TEXT_VARIANTS.body },
  labelLarge: { ...PAPER_FONT_BASE, ...TEXT_VARIANTS.bodyStrong },
};

function createTheme(
  baseTheme: MD3Theme,
  palette: Palette,
  inversePalette: Palette,
): AppTheme {
  const raisedSurface = baseTheme.dark
    ? palette.surfaceVariant
    : palette.surface;

  return {
    ...baseTheme,
    palette,
    fonts: paperFonts,
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      onPrimary: palette.background,
      primaryContainer: palette.primaryContainer,
      onPrimaryContainer: palette.primary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.primary,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.surfaceVariant,
      onSurfaceVariant: palette.textSecondary,
      outline: palette.outline,
      outlineVariant: palette.outline,
      error: palette.error,
      errorContainer: palette.errorContainer,
      onErrorContainer: palette.error,
      inverseSurface: palette.text,
      inverseOnSurface: palette.background,
      inversePrimary: inversePalette.primary,
      backdrop: palette.backdrop,
      elevation: {
        level0: "transparent",
        level1: palette.surface,
        level2: raisedSurface,
        level3: raisedSurface,
        level4: raisedSurface,
        level5: raisedSurface,
      },
    },
    navigation: {
      ...DefaultTheme,
      dark: baseTheme.dark,
      colors: {
        primary: palette.primary,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.outline,
        notification: palette.error,
      },
    },
  };
}

export const darkTheme = createTheme(MD3DarkTheme, darkPalette, lightPalette);
export const lightTheme = createTheme(MD3LightTheme, lightPalette, darkPalette);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
