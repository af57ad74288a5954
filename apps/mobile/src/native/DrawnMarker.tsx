import { useEffect, useState } from "react";
import { Marker, type MapMarkerProps } from "react-native-maps";

const MIDDLE = { x: 0.5, y: 0.5 };
const DRAWN_WITHIN_MS = 500;

/** A marker made of views. On iOS, one that goes on tracking them is redrawn on every frame. */
export function DrawnMarker(props: MapMarkerProps) {
  const [drawing, setDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDrawing(false), DRAWN_WITHIN_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Marker anchor={MIDDLE} tracksViewChanges={drawing} {...props} />;
}
