import type { Group } from "@ondeixo/contract";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePlatform } from "../../contexts/platform-context";
import { useClusters } from "../../hooks/use-clusters";
import { boundsAround } from "../../lib/bounds";
import type { Listing } from "../../lib/listings";
import type { Bounds, MapPin, MapViewProps } from "../../lib/platform";
import { useAppTheme } from "../../lib/theme";
import { layout } from "../layout";
import { PointCard } from "../point/PointCard";
import { Sheet } from "../Sheet";

type PointsMapProps = Pick<MapViewProps, "focus" | "inset" | "origin"> & {
  listings: Listing[];
  group: Group;
  onFocus: (bounds: Bounds) => void;
  onTouch: () => void;
};

const USUAL_WIDTH = 360;
const CLOSEST_VIEW_METERS = 200;

export function PointsMap({ listings, group, onFocus, onTouch, ...view }: PointsMapProps) {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const color = useAppTheme().map.pins[group];
  const [bounds, setBounds] = useState(view.focus);
  const [width, setWidth] = useState(USUAL_WIDTH);
  const [neighbours, setNeighbours] = useState<Listing[]>();
  const { pins, openCluster } = useClusters(listings, color, bounds, width);
  const closeSheet = () => setNeighbours(undefined);

  function openPin(pin: MapPin) {
    if (!pin.count) return router.navigate(`/points/${pin.id}`);
    const { members, separable } = openCluster(pin);
    const points = members.map(({ point }) => point);
    if (separable) onFocus(boundsAround(points, CLOSEST_VIEW_METERS));
    else setNeighbours(members);
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onTouchStart={onTouch}
      onPointerDown={onTouch}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <MapView {...view} pins={pins} onBoundsChange={setBounds} onPinPress={openPin} />
      {neighbours && (
        <Sheet title={t("finder.pointsHere")} onClose={closeSheet}>
          <View style={layout.stack}>
            {neighbours.map((listing) => (
              <PointCard
                key={listing.point.id}
                listing={listing}
                group={group}
                onOpen={closeSheet}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
