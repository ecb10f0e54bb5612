export const darkPalette = {
  background: "#0f0f1a",
  surface: "#1a1a2a",
  surfaceVariant: "#26263a",
  outline: "#2f2f46",
  /** Inactive graphics that need 3:1 contrast, such as a switch that is off. */
  muted: "#686d88",
  text: "#eceef6",
  textSecondary: "#9da5bd",
  primaryFill: "#7c3aed",
  /** Text and icons on `primaryFill`, `mediaScrim` and the gradients. */
  onFill: "#ffffff",
  primary: "#b79cff",
  primaryContainer: "#2b2050",
  success: "#4ade80",
  successContainer: "#14321f",
  error: "#ff7a90",
  errorContainer: "#3d1722",
  warning: "#fbbf24",
  warningContainer: "#3a2c0c",
  /** Behind a label that overlaps a video frame. */
  mediaScrim: "rgba(0, 0, 0, 0.7)",
  backdrop: "rgba(4, 4, 10, 0.72)",
};

export type Palette = typeof darkPalette;
export type PaletteColor = keyof Palette;

export const lightPalette: Palette = {
  background: "#f6f5fb",
  surface: "#ffffff",
  surfaceVariant: "#eeecf7",
  outline: "#e0ddee",
  muted: "#8f90a4",
  text: "#17152b",
  textSecondary: "#5d5f78",
  primaryFill: "#6d28d9",
  onFill: "#ffffff",
  primary: "#6d28d9",
  primaryContainer: "#ece4ff",
  success: "#12733a",
  successContainer: "#dcf7e5",
  error: "#c01c3f",
  errorContainer: "#ffe4e9",
  warning: "#8a5300",
  warningContainer: "#fdf0cf",
  mediaScrim: "rgba(0, 0, 0, 0.7)",
  backdrop: "rgba(23, 21, 43, 0.48)",
};

export interface ColorPair {
  content: PaletteColor;
  container: PaletteColor;
}

export const TONES = {
  neutral: { content: "textSecondary", container: "surfaceVariant" },
  primary: { content: "primary", container: "primaryContainer" },
  success: { content: "success", container: "successContainer" },
  error: { content: "error", container: "errorContainer" },
  warning: { content: "warning", container: "warningContainer" },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;

export type Gradient = readonly [startColor: string, endColor: string];

/** The same in both themes. */
export const GRADIENTS = {
  brand: ["#7c3aed", "#f24664"],
  progress: ["#7c3aed", "#c24bd9"],
  /** Dark enough for white text. */
  hero: ["#5b21b6", "#a21c69"],
} satisfies Record<string, Gradient>;
