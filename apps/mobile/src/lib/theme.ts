import { MD3DarkTheme, MD3LightTheme, configureFonts, useTheme } from "react-native-paper";

export const FONTS = {
  regular: "Figtree_400Regular",
  semibold: "Figtree_600SemiBold",
  bold: "Figtree_700Bold",
};

export const RADIUS = 16;
export const TOUCH_TARGET = 48;

// Each weight is its own family, so `fontWeight` stays normal or Android would thicken it again.
const type = (fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0) =>
  ({ fontFamily, fontSize, lineHeight, letterSpacing, fontWeight: "400" }) as const;

export const TYPE_SCALE = {
  headlineMedium: type(FONTS.bold, 28, 34, -0.5),
  headlineSmall: type(FONTS.bold, 24, 30, -0.3),
  titleLarge: type(FONTS.bold, 20, 26, -0.2),
  titleMedium: type(FONTS.semibold, 17, 22),
  labelLarge: type(FONTS.semibold, 15, 20),
  labelMedium: type(FONTS.semibold, 13, 18),
  bodyLarge: type(FONTS.regular, 16, 24),
  bodyMedium: type(FONTS.regular, 14, 20),
  bodySmall: type(FONTS.regular, 13, 18),
};

const fonts = {
  ...configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: "400", letterSpacing: 0 } }),
  ...TYPE_SCALE,
};

/** `ink` reads on `soft` and on any surface, and `onPrimary` reads on `ink`. */
const tone = (soft: string, ink: string) => ({ soft, ink });

const pins = {
  brand: "#0E8074",
  recyclable: "#1B8049",
  donation: "#8549B8",
  hazardous: "#C75300",
  other: "#44698F",
};

export const lightTheme = {
  ...MD3LightTheme,
  roundness: 12,
  fonts,
  colors: {
    ...MD3LightTheme.colors,
    primary: "#0B6E64",
    onPrimary: "#FFFFFF",
    background: "#F8F5EE",
    onBackground: "#1A2422",
    surface: "#FFFFFF",
    onSurface: "#1A2422",
    surfaceVariant: "#ECE8DD",
    onSurfaceVariant: "#505C59",
    outline: "#7A8581",
    outlineVariant: "#E0DBCE",
    error: "#AD2318",
    backdrop: "rgba(12, 22, 20, 0.5)",
    hero: "#0B6E64",
    onHero: "#FFFFFF",
  },
  tones: {
    brand: tone("#D9EEE9", "#09625A"),
    neutral: tone("#ECE8DD", "#505C59"),
    success: tone("#DBF1E0", "#16682F"),
    warning: tone("#FCEFC5", "#8F5A00"),
    danger: tone("#FCE3DF", "#AD2318"),
    recyclable: tone("#DFEFDD", "#1C6339"),
    donation: tone("#EEE3F5", "#69379A"),
    hazardous: tone("#FFE4CB", "#9C3F00"),
    other: tone("#E0E9F2", "#355473"),
  },
  map: {
    land: "#E9E5D9",
    city: "#FAF8F1",
    sea: "#BCDFE2",
    label: "#5C6662",
    origin: "#1A6DDB",
    ring: "#FFFFFF",
    pins,
  },
};

export type AppTheme = typeof lightTheme;
export type Tone = keyof AppTheme["tones"];

export const darkTheme: AppTheme = {
  ...MD3DarkTheme,
  roundness: lightTheme.roundness,
  fonts,
  colors: {
    ...MD3DarkTheme.colors,
    primary: "#6FD5C4",
    onPrimary: "#06211D",
    background: "#0F1716",
    onBackground: "#E9EEEB",
    surface: "#192423",
    onSurface: "#E9EEEB",
    surfaceVariant: "#263331",
    onSurfaceVariant: "#AEBCB8",
    outline: "#7F8E8A",
    outlineVariant: "#2E3C3A",
    error: "#FFA99E",
    backdrop: "rgba(0, 0, 0, 0.65)",
    hero: "#0C453F",
    onHero: "#FFFFFF",
  },
  tones: {
    brand: tone("#123833", "#7FDCCC"),
    neutral: tone("#263331", "#B9C6C2"),
    success: tone("#163522", "#86DC9F"),
    warning: tone("#3A2F10", "#F2CB66"),
    danger: tone("#43201C", "#FFA99E"),
    recyclable: tone("#1A3223", "#92D8A6"),
    donation: tone("#30253F", "#D3B1F5"),
    hazardous: tone("#3E2816", "#FFB477"),
    other: tone("#1F2E3C", "#A6C6E6"),
  },
  map: {
    land: "#141C1B",
    city: "#202B29",
    sea: "#0D3139",
    label: "#9AA8A4",
    origin: "#5C9DF5",
    ring: "#FFFFFF",
    pins,
  },
};

export const useAppTheme = () => useTheme<AppTheme>();
