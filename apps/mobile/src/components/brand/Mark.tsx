import { Path, Svg } from "react-native-svg";
import mark from "../../lib/mark.json";

/** A map pin that holds a loop. `ground` is the colour behind it. */
export function Mark({ size, color, ground }: { size: number; color: string; ground: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={mark.viewBox}>
      <Path d={mark.pin} fill={color} />
      <Path
        d={mark.loop}
        fill="none"
        stroke={ground}
        strokeWidth={2.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
