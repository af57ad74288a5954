import type { Position } from "@ondeixo/rules";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { usePlatform } from "../../contexts/platform-context";
import { boundsAround } from "../../lib/bounds";
import { useAppTheme } from "../../lib/theme";
import { Card } from "../Card";

const VIEW_METERS = 1500;

export function SmallMap({ position: { lat, lon }, label }: { position: Position; label: string }) {
  const { MapView } = usePlatform();
  const color = useAppTheme().map.pins.brand;
  const pins = useMemo(() => [{ id: "place", lat, lon, label, color }], [lat, lon, label, color]);
  const focus = useMemo(() => boundsAround([{ lat, lon }], VIEW_METERS), [lat, lon]);
  return (
    <Card aria-hidden style={styles.frame}>
      <MapView still focus={focus} pins={pins} />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { height: 144, padding: 0, overflow: "hidden", pointerEvents: "none" },
});
