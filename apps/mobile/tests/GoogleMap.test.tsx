import { fireEvent, render, screen } from "@testing-library/react-native";
import NativeMap, { Marker } from "react-native-maps";
import { PaperProvider } from "react-native-paper";
import { lightTheme } from "../src/lib/theme";
import { GoogleMap } from "../src/native/GoogleMap";

const focus = { south: -4, west: -39, north: -3, east: -38 };
const pin = { id: "a", lat: -3.7, lon: -38.5, label: "Loja", color: "#C75300", faded: true };
const cluster = { id: "b", lat: -3.8, lon: -38.6, label: "12 pontos", color: "#C75300", count: 12 };

function showMap(props) {
  render(<GoogleMap focus={focus} pins={[pin, cluster]} {...props} />, {
    wrapper: ({ children }) => <PaperProvider theme={lightTheme}>{children}</PaperProvider>,
  });
  fireEvent(screen.getByTestId("map"), "mapReady", { nativeEvent: {} });
  return { map: screen.UNSAFE_getByType(NativeMap), markers: screen.UNSAFE_getAllByType(Marker) };
}

beforeEach(() => jest.spyOn(NativeMap.prototype, "animateToRegion").mockImplementation(() => {}));

test("it draws pins and clusters on Google's map, at the focus", () => {
  const { map, markers } = showMap();
  expect(map.props.provider).toBe("google");
  expect(map.instance.animateToRegion).toHaveBeenCalledWith(
    { latitude: -3.5, longitude: -38.5, latitudeDelta: 1, longitudeDelta: 1 },
    expect.any(Number),
  );
  expect(markers[0].props).toMatchObject({
    coordinate: { latitude: -3.7, longitude: -38.5 },
    opacity: 0.5,
  });
  expect(screen.getByText("12")).toBeOnTheScreen();
});

test("it reports a pressed pin and the bounds in view", () => {
  const [onPinPress, onBoundsChange] = [jest.fn(), jest.fn()];
  const { map, markers } = showMap({ onPinPress, onBoundsChange });
  fireEvent.press(markers[0]);
  fireEvent(map, "regionChangeComplete", map.props.initialRegion);
  expect(onPinPress).toHaveBeenCalledWith(pin);
  expect(onBoundsChange).toHaveBeenCalledWith(focus);
});

test("it reports a position picked by a tap or a drag", () => {
  const onPick = jest.fn();
  const { map, markers } = showMap({ onPick });
  fireEvent.press(map, { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });
  fireEvent(markers[0], "dragEnd", { nativeEvent: { coordinate: { latitude: 3, longitude: 4 } } });
  expect(onPick.mock.calls.flat()).toEqual([
    { lat: 1, lon: 2 },
    { lat: 3, lon: 4 },
  ]);
});
