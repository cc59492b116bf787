import { type Coordinates, getDistanceMiles, getLongitudeScale, MAX_RADIUS_MILES } from '@alpha-gal/domain';
import { clamp } from 'es-toolkit';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../../services/index.ts';
import type { MapCamera, MapViewport } from '../../../services/map.ts';
import {
  createThemedStyles,
  Disclaimer,
  FilterChip,
  IconButton,
  SCREEN_MARGIN,
  spacing,
  Text,
} from '../../../ui/index.ts';
import type { DiningSearch, SearchArea } from '../search/use-dining-search.ts';
import { MapStatus } from './map-status.tsx';
import { UserDot } from './pins.tsx';
import { PlaceSheet } from './place-sheet.tsx';
import { usePlaceMarkers } from './use-place-markers.tsx';

const UNITED_STATES: MapCamera = { lat: 38.5, lng: -96, zoom: 2 };
/** At zoom 0, the miles at the equator that half of a phone's width covers. */
const HALF_SCREEN_MILES = 9000;
const FITTED_PLACE_COUNT = 5;

type DiningMapProps = {
  search: DiningSearch;
  area: SearchArea | null;
  position: Coordinates | null;
  onRecenter: () => void;
  onSearchArea: (center: Coordinates, radiusMiles: number) => void;
  /** Float over the top of the map. */
  children: ReactNode;
};

export function DiningMap({
  search,
  area,
  position,
  onRecenter,
  onSearchArea,
  children,
}: DiningMapProps): ReactElement {
  const { MapView } = useServices().map;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [camera, setCamera] = useAreaCamera(area, search);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [hasUserMoved, setHasUserMoved] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPlace = search.places.find(({ id }) => id === selectedId);
  const placeMarkers = usePlaceMarkers({
    places: search.places,
    zoom: (viewport ?? camera).zoom,
    selectedId,
    onSelect: setSelectedId,
    onMoveCamera: setCamera,
  });
  const userMarkers = position ? [{ id: 'user', ...position, view: <UserDot /> }] : [];

  function handleViewportChange(nextViewport: MapViewport, isUserGesture: boolean): void {
    setViewport(nextViewport);
    setHasUserMoved(isUserGesture);
  }

  function searchViewport({ lat, lng, bounds }: MapViewport): void {
    const radiusMiles = getDistanceMiles({ lat, lng }, { lat: bounds.north, lng: bounds.east });
    setHasUserMoved(false);
    onSearchArea({ lat, lng }, clamp(Math.ceil(radiusMiles), 1, MAX_RADIUS_MILES));
  }

  return (
    <View style={styles.screen}>
      <View style={styles.screen}>
        <MapView
          camera={camera}
          markers={[...userMarkers, ...placeMarkers]}
          onViewportChange={handleViewportChange}
        />
        <View style={styles.recenter}>
          <IconButton icon={CrosshairIcon} label="Center on my location" onPress={onRecenter} />
        </View>
      </View>
      <View pointerEvents="box-none" style={[styles.top, { top: insets.top + spacing.sm }]}>
        {children}
        <View pointerEvents="box-none" style={styles.status}>
          {viewport && (hasUserMoved || !area) ? (
            <FilterChip
              icon={MagnifyingGlassIcon}
              label="Search this area"
              onPress={() => searchViewport(viewport)}
            />
          ) : (
            area && <MapStatus search={search} />
          )}
        </View>
      </View>
      <View style={styles.footer}>
        <Text variant="caption" color="secondaryText" isCentered maxFontSizeMultiplier={1}>
          Map data © OpenStreetMap contributors
        </Text>
        <Disclaimer />
      </View>
      {selectedPlace && <PlaceSheet place={selectedPlace} onClose={() => setSelectedId(null)} />}
    </View>
  );
}

/** Follows the area: it fits the nearest results once those of a new area, radius, name or filter are in. */
function useAreaCamera(
  area: SearchArea | null,
  search: DiningSearch,
): [MapCamera, (camera: MapCamera) => void] {
  const radiusMiles = search.searchedRadiusMiles;
  const nearestId = search.places[0]?.id;
  const [state, setState] = useState({ area, radiusMiles, nearestId, camera: fitCamera(area, search) });
  const hasChanged =
    state.area !== area || state.radiusMiles !== radiusMiles || state.nearestId !== nearestId;
  if (!search.pendingRequest && hasChanged) {
    const isSameView =
      area?.isMapArea && state.area !== area && !(search.isWidened && search.places.length > 0);
    setState({ area, radiusMiles, nearestId, camera: isSameView ? state.camera : fitCamera(area, search) });
  }
  return [state.camera, (camera) => setState({ ...state, camera })];
}

function fitCamera(area: SearchArea | null, { places, searchedRadiusMiles }: DiningSearch): MapCamera {
  if (!area) return UNITED_STATES;
  const { lat, lng } = area.center;
  const distances = places
    .slice(0, FITTED_PLACE_COUNT)
    .map(({ restaurant }) => getDistanceMiles(area.center, restaurant));
  const radiusMiles = distances.length > 0 ? Math.max(0.5, ...distances) : searchedRadiusMiles;
  // Clusters form at whole zoom levels, and would be needlessly wide just below one.
  return {
    lat,
    lng,
    zoom: Math.round(Math.log2((HALF_SCREEN_MILES * getLongitudeScale(area.center)) / radiusMiles)),
  };
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { position: 'absolute', left: 0, right: 0, paddingHorizontal: SCREEN_MARGIN, gap: spacing.md },
  status: { alignItems: 'center' },
  recenter: { position: 'absolute', right: SCREEN_MARGIN, bottom: spacing.xl },
  footer: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
}));
