import "@expo/metro-runtime";
import "./page.css";
import { App, type MapViewProps, type Platform } from "@ondeixo/mobile";
import { registerRootComponent } from "expo";
import { browserTokenStore } from "./browser-token-store";
import { BrowserMap } from "./BrowserMap";

// `npm run dev` sets the address. The exported app is served beside its API.
const apiUrl = process.env.EXPO_PUBLIC_API_URL || `${location.origin}/api`;
const basemapUrl = process.env.EXPO_PUBLIC_BASEMAP_URL;

const platform: Platform = {
  apiUrl,
  tokens: browserTokenStore,
  MapView: (props: MapViewProps) => <BrowserMap basemapUrl={basemapUrl} {...props} />,
};

registerRootComponent(() => <App platform={platform} />);
