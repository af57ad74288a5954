import type { AppTheme } from "@ondeixo/mobile";
import { BAIRROS, CITY_OUTLINE, type Ring } from "@ondeixo/rules";
import { Delaunay } from "d3-delaunay";
import * as L from "leaflet";
import { leafletLayer } from "protomaps-leaflet";
import { SHORE } from "./shore";

/** The shore, carried on along its own bearing and closed far out to sea. */
// prettier-ignore
const SEA: Ring = [[-4.4, -37.75], ...SHORE, [-3.4, -39.05], [-2.8, -40], [-1, -40], [-1, -35], [-4.4, -35]];
// prettier-ignore
const SURROUNDINGS: Ring = [[-3.4, -39.05], [-3.4, -37.75], [-4.4, -37.75], [-4.4, -39.05]];
const CREDIT = "© OpenStreetMap contributors · Ipplan Fortaleza";
const LABELS_FROM_ZOOM = 10.5;

/** Draws real streets from a PMTiles file, or else a sketch of the city. Returns how to undo it. */
export function drawBaseLayer(map: L.Map, theme: AppTheme, basemapUrl?: string): () => void {
  const layer = basemapUrl ? streets(basemapUrl, theme) : sketch(map, theme);
  layer.addTo(map);
  return () => void layer.remove();
}

function streets(url: string, { dark }: AppTheme): L.Layer {
  const layer: unknown = leafletLayer({
    url,
    flavor: dark ? "dark" : "light",
    lang: "pt",
    maxDataZoom: 14,
    attribution: CREDIT,
  });
  return layer as L.Layer;
}

function sketch(map: L.Map, { map: colours, tones, colors }: AppTheme): L.Layer {
  const area = (rings: Ring | Ring[], fillColor: string, style?: L.PathOptions) =>
    L.polygon(rings, { fillColor, fillOpacity: 1, stroke: false, interactive: false, ...style });
  const patches = bairroPatches().map((patch, index) =>
    area(patch, tones.brand.soft, {
      fillOpacity: (index % 4) / 8,
      stroke: true,
      color: colors.outlineVariant,
      weight: 1,
    }),
  );
  const labels = L.layerGroup();
  const relabel = () => placeLabels(map, labels);
  const layers = [
    area(CITY_OUTLINE, colours.city),
    ...patches,
    area([SURROUNDINGS, CITY_OUTLINE], colours.land),
    area(SEA, colours.sea),
    labels,
  ];

  return L.layerGroup(layers, { attribution: CREDIT })
    .on("add", () => map.on("moveend", relabel).whenReady(relabel))
    .on("remove", () => map.off("moveend", relabel));
}

/** The ground nearest to each bairro's centre. It suggests the bairros; it is not their boundaries. */
function bairroPatches(): Ring[] {
  const centres = Delaunay.from(
    BAIRROS,
    ({ lat }) => lat,
    ({ lon }) => lon,
  );
  return [...centres.voronoi([-3.9, -38.65, -3.67, -38.39]).cellPolygons()];
}

/** Names as many bairros as fit without touching. */
function placeLabels(map: L.Map, labels: L.LayerGroup): void {
  labels.clearLayers();
  if (map.getZoom() < LABELS_FROM_ZOOM) return;
  const inView = map.getBounds().pad(0.3);
  const taken: L.Bounds[] = [];

  for (const { name, lat, lon } of BAIRROS) {
    const centre = map.project([lat, lon]);
    const half = L.point(name.length * 3 + 8, 16);
    const box = L.bounds(centre.subtract(half), centre.add(half));
    if (taken.some((other) => other.intersects(box))) continue;
    taken.push(box);
    if (!inView.contains([lat, lon])) continue;
    const icon = L.divIcon({
      className: "map-label",
      html: `<span aria-hidden="true">${name}</span>`,
      iconSize: [0, 0],
    });
    L.marker([lat, lon], { icon, interactive: false, keyboard: false, pane: "shadowPane" }).addTo(
      labels,
    );
  }
}
