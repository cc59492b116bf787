import {
  Camera,
  type CameraRef,
  Map as MapLibreMap,
  Marker,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapRenderer, MapViewProps } from '../services/map.ts';
import { spacing, useIsDarkTheme } from '../ui/index.ts';

const STYLE_URL = process.env.EXPO_PUBLIC_MAP_STYLE_URL ?? 'https://tiles.openfreemap.org/styles/liberty';
const DARK_STYLE_URL = process.env.EXPO_PUBLIC_MAP_DARK_STYLE_URL ?? STYLE_URL;
const MOVE_DURATION_MS = 400;

export function createMapRenderer(): MapRenderer {
  return { MapView };
}

function MapView({ camera, markers, onViewportChange }: MapViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [initialCamera] = useState(camera);
  const isDarkTheme = useIsDarkTheme();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (camera === initialCamera) return;
    cameraRef.current?.easeTo({
      center: [camera.lng, camera.lat],
      zoom: camera.zoom,
      duration: isMotionReduced ? 0 : MOVE_DURATION_MS,
    });
  }, [camera, initialCamera, isMotionReduced]);

  function handleRegionChange({ nativeEvent }: NativeSyntheticEvent<ViewStateChangeEvent>): void {
    const [lng, lat] = nativeEvent.center;
    const [west, south, east, north] = nativeEvent.bounds;
    onViewportChange(
      { lat, lng, zoom: nativeEvent.zoom, bounds: { west, south, east, north } },
      nativeEvent.userInteraction,
    );
  }

  return (
    <MapLibreMap
      mapStyle={isDarkTheme ? DARK_STYLE_URL : STYLE_URL}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      attributionPosition={{ bottom: spacing.md, left: spacing.md }}
      onRegionDidChange={handleRegionChange}
    >
      <Camera
        ref={cameraRef}
        initialViewState={{ center: [initialCamera.lng, initialCamera.lat], zoom: initialCamera.zoom }}
      />
      {markers.map(({ id, lat, lng, view, onPress }) => (
        <Marker key={id} id={id} lngLat={[lng, lat]} onPress={onPress}>
          {view}
        </Marker>
      ))}
    </MapLibreMap>
  );
}
