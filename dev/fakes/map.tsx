import { type Coordinates, getLongitudeScale } from '@alpha-gal/domain';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, useWindowDimensions, View } from 'react-native';

import type { MapCamera, MapRenderer, MapViewProps } from '../../apps/mobile/src/services/map.ts';
import { useColors } from '../../apps/mobile/src/ui/index.ts';

const WORLD_SIZE = 512;
const MARKER_BOX_SIZE = 160;

export type FakeMapRenderer = MapRenderer;

export function createFakeMapRenderer(): FakeMapRenderer {
  return { MapView: FakeMapView };
}

/** Positions the markers on a plain background, which can be dragged. */
function FakeMapView({ camera, markers, onViewportChange }: MapViewProps): ReactElement {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const [drag, setDrag] = useState<{ from: MapCamera; to: MapCamera }>();
  const touchRef = useRef({ pageX: 0, pageY: 0 });
  const center = drag?.from === camera ? drag.to : camera;
  const pointsPerLongitude = (WORLD_SIZE * 2 ** center.zoom) / 360;
  const pointsPerLatitude = pointsPerLongitude / getLongitudeScale(center);

  function getCoordinates(x: number, y: number): Coordinates {
    return { lat: center.lat - y / pointsPerLatitude, lng: center.lng + x / pointsPerLongitude };
  }

  function reportViewport(isUserGesture: boolean): void {
    const { lat: north, lng: west } = getCoordinates(-width / 2, -height / 2);
    const { lat: south, lng: east } = getCoordinates(width / 2, height / 2);
    onViewportChange({ ...center, bounds: { north, west, south, east } }, isUserGesture);
  }

  function handleDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const position = getCoordinates(touchRef.current.pageX - pageX, touchRef.current.pageY - pageY);
    touchRef.current = { pageX, pageY };
    setDrag({ from: camera, to: { ...center, ...position } });
  }

  const reportCameraMove = useEffectEvent(() => reportViewport(false));
  useEffect(() => reportCameraMove(), [camera]);

  return (
    <View
      style={{ flex: 1, overflow: 'hidden', userSelect: 'none', backgroundColor: colors.tile }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => void (touchRef.current = { pageX, pageY })}
      onResponderMove={handleDrag}
      onResponderRelease={() => reportViewport(true)}
    >
      {markers.map(({ id, lat, lng, view, onPress }) => (
        <View
          key={id}
          pointerEvents="box-none"
          style={{
            position: 'absolute',
            left: '50%',
            top: '50%',
            width: MARKER_BOX_SIZE,
            height: MARKER_BOX_SIZE,
            marginLeft: (lng - center.lng) * pointsPerLongitude - MARKER_BOX_SIZE / 2,
            marginTop: (center.lat - lat) * pointsPerLatitude - MARKER_BOX_SIZE / 2,
            alignItems: 'center',
            justifyContent: 'center',
          }}
        >
          <Pressable accessible={false} disabled={!onPress} onPress={onPress}>
            {view}
          </Pressable>
        </View>
      ))}
    </View>
  );
}
