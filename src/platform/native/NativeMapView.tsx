import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, type MapStyleElement, type Region } from 'react-native-maps';
import { darkTheme } from '../../constants/theme';
import type { MapMarker, MapRegion, MapViewProps } from '../mapView';

const CAMERA_DURATION_MS = 350;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Google Maps on Android; Apple Maps follows the system theme by itself. */
const DARK_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: darkTheme.colors.card }] },
  { elementType: 'labels.text.fill', stylers: [{ color: darkTheme.colors.muted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: darkTheme.colors.page }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: darkTheme.colors.thumb }] },
  {
    featureType: 'poi.park',
    elementType: 'geometry',
    stylers: [{ color: darkTheme.tones.success.tint }],
  },
  {
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{ color: darkTheme.tones.primary.tint }],
  },
];

/** Android keeps the previous style when the prop is undefined. */
const LIGHT_STYLE: MapStyleElement[] = [];

function convertToNativeRegion({ lat, lng, latDelta, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
  // Android redraws a tracked marker on every frame, so tracking ends after the first layout.
  const [isDrawn, setIsDrawn] = useState(false);
  return (
    <Marker
      accessibilityLabel={marker.accessibilityLabel}
      anchor={CENTER_ANCHOR}
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      onPress={marker.onPress}
      tracksViewChanges={!isDrawn}
      zIndex={marker.zIndex}
    >
      <View onLayout={() => requestAnimationFrame(() => setIsDrawn(true))}>{marker.content}</View>
    </Marker>
  );
}

export function NativeMapView({
  ref,
  accessibilityLabel,
  initialRegion,
  markers,
  userPosition,
  isDark,
  insets,
  onRegionChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const pendingRegionRef = useRef<MapRegion | null>(null);
  const [isReady, setIsReady] = useState(false);

  function showRegion(region: MapRegion): void {
    mapRef.current?.animateToRegion(convertToNativeRegion(region), CAMERA_DURATION_MS);
  }

  useImperativeHandle(ref, () => ({
    showRegion: region => {
      if (isReady) {
        showRegion(region);
      } else {
        pendingRegionRef.current = region;
      }
    },
  }));

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={accessibilityLabel}
      customMapStyle={isDark ? DARK_STYLE : LIGHT_STYLE}
      initialRegion={convertToNativeRegion(initialRegion)}
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      moveOnMarkerPress={false}
      onMapReady={() => {
        setIsReady(true);
        showRegion(pendingRegionRef.current ?? initialRegion);
      }}
      onRegionChangeComplete={({ latitude, longitude, latitudeDelta, longitudeDelta }) =>
        onRegionChange({
          lat: latitude,
          lng: longitude,
          latDelta: latitudeDelta,
          lngDelta: longitudeDelta,
        })
      }
      pitchEnabled={false}
      rotateEnabled={false}
      showsMyLocationButton={false}
      showsUserLocation={userPosition !== null}
      style={StyleSheet.absoluteFill}
      toolbarEnabled={false}
    >
      {markers.map(marker => (
        <NativeMarker key={`${marker.id}:${isDark}`} marker={marker} />
      ))}
    </MapView>
  );
}
