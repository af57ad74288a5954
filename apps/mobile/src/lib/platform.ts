import type { Position } from "@ondeixo/rules";
import type { ComponentType } from "react";

/** The parts that an entry point hands to the app. */
export type Platform = {
  apiUrl: string;
  MapView: ComponentType<MapViewProps>;
  tokens: TokenStore;
};

export type TokenStore = {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
};

export type Bounds = { south: number; west: number; north: number; east: number };

export type MapPin = Position & {
  id: string;
  label: string;
  color: string;
  faded?: boolean;
  /** Set on a cluster, which is drawn as a numbered disc. */
  count?: number;
};

export type MapViewProps = {
  /** The map moves to show these bounds whenever it is given a new object. */
  focus: Bounds;
  /** How much of the map lies under floating controls. */
  inset?: { top: number; bottom: number; right: number };
  pins: MapPin[];
  origin?: Position;
  /** A picture of a map, which takes no gestures. */
  still?: boolean;
  onBoundsChange?: (bounds: Bounds) => void;
  /** Lets the person choose a position, by tapping the map or dragging a pin. */
  onPick?: (position: Position) => void;
  onPinPress?: (pin: MapPin) => void;
};
