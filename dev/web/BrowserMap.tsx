import "leaflet/dist/leaflet.css";
import "./map.css";
import { FONTS, useAppTheme, type Bounds, type MapPin, type MapViewProps } from "@ondeixo/mobile";
import * as L from "leaflet";
import { useCallback, useEffect, useEffectEvent, useState, type CSSProperties } from "react";
import { drawBaseLayer } from "./base-layer";
import { originMarker, pinMarker } from "./markers";

const PIN_HEIGHT = 32;

/** Stands in for the Google map, which needs native code. It calls no tile server. */
export function BrowserMap(props: MapViewProps & { basemapUrl?: string }) {
  const { focus, inset = { top: 0, bottom: 0, right: 0 }, pins, origin, still, basemapUrl } = props;
  const theme = useAppTheme();
  const [map, setMap] = useState<L.Map>();

  const mount = useCallback((element: HTMLDivElement) => {
    const created = createMap(element);
    const resizing = new ResizeObserver(() => element.clientWidth > 0 && created.invalidateSize());
    resizing.observe(element);
    setMap(created);
    return () => {
      resizing.disconnect();
      created.remove();
    };
  }, []);

  const reportBounds = useEffectEvent((view: L.LatLngBounds) =>
    props.onBoundsChange?.({
      south: view.getSouth(),
      west: view.getWest(),
      north: view.getNorth(),
      east: view.getEast(),
    }),
  );
  const pressPin = useEffectEvent((pin: MapPin) => props.onPinPress?.(pin));
  const pick = useEffectEvent(({ lat, lng }: L.LatLng) => props.onPick?.({ lat, lon: lng }));
  const draggable = props.onPick !== undefined;
  const show = useEffectEvent(({ south, west, north, east }: Bounds) =>
    map?.fitBounds(L.latLngBounds([south, west], [north, east]), {
      paddingTopLeft: [0, inset.top + PIN_HEIGHT],
      paddingBottomRight: [inset.right, inset.bottom],
      animate: false,
    }),
  );

  useEffect(() => void map?.on("moveend", () => reportBounds(map.getBounds())), [map]);
  useEffect(() => void map?.on("click", ({ latlng }) => pick(latlng)), [map]);
  useEffect(() => void show(focus), [map, focus]);
  useEffect(() => map && drawBaseLayer(map, theme, basemapUrl), [map, theme, basemapUrl]);
  useEffect(() => {
    if (!map) return;
    const markers = pins.map((pin) =>
      pinMarker(pin, draggable)
        .on("click keypress", () => pressPin(pin))
        .on("dragend", ({ target }) => pick(target.getLatLng())),
    );
    const layer = L.layerGroup(origin ? [originMarker(origin), ...markers] : markers).addTo(map);
    return () => void layer.remove();
  }, [map, pins, origin, draggable]);

  const variables = {
    "--land": theme.map.land,
    "--label": theme.map.label,
    "--origin": theme.map.origin,
    "--ring": theme.map.ring,
    "--font": FONTS.semibold,
    "--covered": `${inset.bottom}px`,
  } as CSSProperties;
  return <div ref={mount} className="map" data-testid="map" inert={still} style={variables} />;
}

function createMap(element: HTMLElement): L.Map {
  const map = L.map(element, {
    zoomControl: false,
    attributionControl: false,
    zoomAnimation: false,
    zoomSnap: 0.25,
    minZoom: 3,
    maxZoom: 18,
  });
  return map.addControl(L.control.attribution({ prefix: false, position: "bottomleft" }));
}
