import type { MapPin } from "@ondeixo/mobile";
import mark from "@ondeixo/mobile/mark";
import type { Position } from "@ondeixo/rules";
import * as L from "leaflet";

export function pinMarker(
  { lat, lon, label, color, count, faded }: MapPin,
  draggable: boolean,
): L.Marker {
  const html = count
    ? `<span class="map-cluster" style="background:${color}">${count}</span>`
    : `<svg width="38" height="38" viewBox="${mark.viewBox}">
        <path d="${mark.pin}" fill="${color}" stroke="var(--ring)" stroke-width="2.5" />
        <circle cx="24" cy="20" r="6" fill="var(--ring)" />
      </svg>`;
  const icon = L.divIcon({
    className: "map-pin",
    html,
    iconSize: [48, 48],
    iconAnchor: [24, count ? 24 : 46],
  });
  const marker = L.marker([lat, lon], {
    icon,
    draggable,
    opacity: faded ? 0.5 : 1,
    autoPanOnFocus: false,
  });
  return marker.on("add", () => marker.getElement()?.setAttribute("aria-label", label));
}

export function originMarker({ lat, lon }: Position): L.Marker {
  const icon = L.divIcon({ className: "map-origin", iconSize: [14, 14] });
  return L.marker([lat, lon], { icon, interactive: false, keyboard: false, zIndexOffset: -1000 });
}
