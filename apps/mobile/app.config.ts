import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const API_URL = process.env.API_URL ?? "http://localhost:3000";
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;
const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY;

// EAS sets the profile. A build for other people must not come out pointing nowhere, or with no map.
if (["preview", "production"].includes(process.env.EAS_BUILD_PROFILE ?? "")) {
  const missing = [
    !API_URL.startsWith("https://") && "an https:// API_URL",
    !GOOGLE_MAPS_ANDROID_KEY && "GOOGLE_MAPS_ANDROID_KEY",
    !GOOGLE_MAPS_IOS_KEY && "GOOGLE_MAPS_IOS_KEY",
  ].filter(Boolean);
  if (missing.length > 0) throw new Error(`This build needs ${missing.join(", ")}.`);
}

const LOCATION_REASON = {
  pt: "O Ondeixo usa sua localização para mostrar os pontos de coleta mais próximos.",
  en: "Ondeixo uses your location to show the nearest collection points.",
};

const config: ExpoConfig = {
  name: "Ondeixo",
  slug: "ondeixo",
  scheme: "ondeixo",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: {
    "pt-BR": { ios: { NSLocationWhenInUseUsageDescription: LOCATION_REASON.pt } },
    en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_REASON.en } },
  },
  ios: { bundleIdentifier: "app.ondeixo", config: { usesNonExemptEncryption: false } },
  android: {
    package: "app.ondeixo",
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#0B6E64",
    },
    blockedPermissions: [
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "VIBRATE",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-font",
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["pt-BR", "en"] }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 144, backgroundColor: "#0B6E64" },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_REASON.pt,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
  extra: { apiUrl: API_URL.replace(/\/$/, "") },
};

export default config;
