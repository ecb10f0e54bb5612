import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { SpaceGrotesk_700Bold } from "@expo-google-fonts/space-grotesk/700Bold";
import type { TextStyle } from "react-native";

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  SpaceGrotesk_700Bold,
};

/** Each weight is its own family. With a bold `fontWeight`, Android substitutes the system font. */
export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  display: "SpaceGrotesk_700Bold",
} satisfies Record<string, keyof typeof FONT_ASSETS>;

const { regular, semibold, display } = FONT_FAMILIES;

function createFigureStyle(fontSize: number, lineHeight: number): TextStyle {
  return {
    fontFamily: display,
    fontSize,
    lineHeight,
    letterSpacing: -0.03 * fontSize,
  };
}

export const TEXT_VARIANTS = {
  figureHero: createFigureStyle(52, 62),
  figureLarge: createFigureStyle(42, 50),
  figure: createFigureStyle(28, 34),
  title: { fontFamily: display, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: display, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: semibold, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
