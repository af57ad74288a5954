export { App } from "./App";
export type { Bounds, MapPin, MapViewProps, Platform, TokenStore } from "./lib/platform";
export { FONTS, useAppTheme, type AppTheme } from "./lib/theme";
