/* global jest */
// Only the native side of each library is faked. Their JavaScript runs as it does on a phone.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));
jest.mock("react-native-maps", () => {
  jest.requireActual("react-native").UIManager.hasViewManagerConfig = () => true;
  return jest.requireActual("react-native-maps");
});
jest.mock("expo-location", () => ({
  getForegroundPermissionsAsync: async () => ({ status: "granted", granted: true }),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: -3.74, longitude: -38.51 } }),
}));
