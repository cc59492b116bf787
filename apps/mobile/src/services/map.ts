import type { Bounds, Coordinates } from '@alpha-gal/domain';
import type { ComponentType, ReactElement } from 'react';

/** At zoom 0 the world is 512 points wide, and each level doubles that. */
export type MapCamera = Coordinates & { zoom: number };
export type MapViewport = MapCamera & { bounds: Bounds };

export type MapMarker = Coordinates & { id: string; view: ReactElement; onPress?: () => void };

export type MapViewProps = {
  /** The map moves here whenever this is a new object. In between, the user moves it freely. */
  camera: MapCamera;
  markers: MapMarker[];
  /** Called when the map comes to rest. */
  onViewportChange: (viewport: MapViewport, isUserGesture: boolean) => void;
};

export type MapRenderer = { MapView: ComponentType<MapViewProps> };
