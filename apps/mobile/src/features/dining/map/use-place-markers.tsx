import { useMemo } from 'react';
import Supercluster from 'supercluster';

import type { MapCamera, MapMarker } from '../../../services/map.ts';
import type { LocatedPlace } from '../search/use-dining-search.ts';
import { ClusterPin, PlacePin } from './pins.tsx';

/** About the width of a pin, so that pins do not overlap. */
const CLUSTER_RADIUS = 72;
const MAX_CLUSTER_ZOOM = 18;

type PlaceMarkerOptions = {
  places: LocatedPlace[];
  zoom: number;
  selectedId: string | null;
  onSelect: (id: string) => void;
  onMoveCamera: (camera: MapCamera) => void;
};

export function usePlaceMarkers({
  places,
  zoom,
  selectedId,
  onSelect,
  onMoveCamera,
}: PlaceMarkerOptions): MapMarker[] {
  const index = useMemo(
    () =>
      new Supercluster<{ place: LocatedPlace }>({ radius: CLUSTER_RADIUS, maxZoom: MAX_CLUSTER_ZOOM }).load(
        places.map((place) => ({
          type: 'Feature',
          properties: { place },
          geometry: { type: 'Point', coordinates: [place.restaurant.lng, place.restaurant.lat] },
        })),
      ),
    [places],
  );

  return index.getClusters([-180, -90, 180, 90], Math.floor(zoom)).map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    if ('cluster' in properties) {
      const { cluster_id: clusterId, point_count: placeCount } = properties;
      const onPress = (): void => onMoveCamera({ lat, lng, zoom: index.getClusterExpansionZoom(clusterId) });
      const view = <ClusterPin placeCount={placeCount} onPress={onPress} />;
      return { id: `cluster-${clusterId}`, lat, lng, view, onPress };
    }
    const { id, chain } = properties.place;
    const onPress = (): void => onSelect(id);
    return {
      id,
      lat,
      lng,
      view: <PlacePin chain={chain} isSelected={id === selectedId} onPress={onPress} />,
      onPress,
    };
  });
}
