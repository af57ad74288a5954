import type { Position } from "@ondeixo/rules";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import NativeMap, { Marker, PROVIDER_GOOGLE, type LatLng, type Region } from "react-native-maps";
import { Text } from "../components/Text";
import type { Bounds, MapViewProps } from "../lib/platform";
import { useAppTheme, type AppTheme } from "../lib/theme";
import { DrawnMarker } from "./DrawnMarker";

export function GoogleMap({
  focus,
  inset,
  pins,
  origin,
  still,
  onBoundsChange,
  onPinPress,
  onPick,
}: MapViewProps) {
  const theme = useAppTheme();
  const map = useRef<NativeMap>(null);
  const [ready, setReady] = useState(false);
  const ring = { borderColor: theme.map.ring };
  const pick = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onPick?.({ lat: coordinate.latitude, lon: coordinate.longitude });

  useEffect(() => {
    if (ready) map.current?.animateToRegion(toRegion(focus), 300);
  }, [ready, focus]);

  return (
    <NativeMap
      ref={map}
      testID="map"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle(theme)}
      initialRegion={toRegion(focus)}
      mapPadding={ready && inset ? { ...inset, left: 0 } : undefined}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={pick}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => onBoundsChange?.(toBounds(region))}
    >
      {origin && (
        <DrawnMarker coordinate={toLatLng(origin)}>
          <View style={[styles.origin, ring, { backgroundColor: theme.map.origin }]} />
        </DrawnMarker>
      )}
      {pins.map((pin) => {
        const marker = {
          // Google's markers take their name for a screen reader from the title.
          title: pin.label,
          coordinate: toLatLng(pin),
          opacity: pin.faded ? 0.5 : 1,
          onPress: () => onPinPress?.(pin),
        };
        return pin.count ? (
          <DrawnMarker key={pin.id} {...marker}>
            <View style={[styles.cluster, ring, { backgroundColor: pin.color }]}>
              <Text strong allowFontScaling={false} color={theme.map.ring}>
                {pin.count}
              </Text>
            </View>
          </DrawnMarker>
        ) : (
          <Marker
            key={pin.id}
            {...marker}
            pinColor={pin.color}
            draggable={onPick !== undefined}
            onDragEnd={pick}
          />
        );
      })}
    </NativeMap>
  );
}

const toLatLng = ({ lat, lon }: Position) => ({ latitude: lat, longitude: lon });

function toRegion({ south, west, north, east }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return {
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  };
}

/** Google's own pins for shops would compete with ours. */
function mapStyle({ dark, map, colors }: AppTheme) {
  const quiet = [
    { featureType: "poi", elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  ];
  if (!dark) return quiet;
  return [
    ...quiet,
    { elementType: "geometry", stylers: [{ color: map.land }] },
    { elementType: "labels.text.fill", stylers: [{ color: map.label }] },
    { elementType: "labels.text.stroke", stylers: [{ color: map.land }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: colors.outlineVariant }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: map.sea }] },
  ];
}

const styles = StyleSheet.create({
  origin: { width: 20, height: 20, borderRadius: 10, borderWidth: 3 },
  cluster: {
    alignItems: "center",
    justifyContent: "center",
    width: 40,
    height: 40,
    borderRadius: 20,
    borderWidth: 2,
  },
});
