import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { App, type Platform } from "./src";
import { GoogleMap } from "./src/native/GoogleMap";
import { secureTokenStore } from "./src/native/secure-token-store";

const platform: Platform = {
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
  MapView: GoogleMap,
  tokens: secureTokenStore,
};

registerRootComponent(() => <App platform={platform} />);
