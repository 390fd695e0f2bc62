import type { ComponentType, ReactNode, Ref } from 'react';
import type { Coordinates } from './location';

/** A center with the height and width of the area around it, in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends Coordinates {
  /** Must change with `content`: a native map draws the content of a marker once. */
  id: string;
  accessibilityLabel: string;
  /** Centered on the coordinates. */
  content: ReactNode;
  zIndex: number;
  onPress(): void;
}

export interface MapViewHandle {
  /** Moves the camera until all of `region` is visible. */
  showRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  initialRegion: MapRegion;
  markers: MapMarker[];
  userPosition: Coordinates | null;
  isDark: boolean;
  /** Heights of the covered edges, which the camera and the provider's logo stay clear of. */
  insets: { top: number; bottom: number };
  /** Reports the area between the insets, after layout and after each camera movement. */
  onRegionChange(region: MapRegion): void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
