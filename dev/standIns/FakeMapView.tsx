import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { projectCoordinates } from '../../src/features/stations/utils/geometry';
import type { Coordinates } from '../../src/platform/location';
import type { MapViewProps } from '../../src/platform/mapView';
import { Basemap } from './map/Basemap';
import { computeRegion, convertToPixel, fitCamera, panCamera, zoomCamera } from './map/camera';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 200;

/**
 * A map without tiles. Drag to pan; pinch or use the mouse wheel to zoom. Its accessible name ends
 * with the center, as in "Map 37.57, 126.98", so that tests can read where the camera is.
 */
export function FakeMapView({
  ref,
  accessibilityLabel,
  initialRegion,
  markers,
  userPosition,
  isDark,
  insets: { top, bottom },
  onRegionChange,
}: MapViewProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState({
    width: windowSize.width,
    height: windowSize.height,
  });
  const frame = useMemo(() => ({ width, height, top, bottom }), [width, height, top, bottom]);
  const [camera, setCamera] = useState(() => fitCamera(initialRegion, frame));
  const region = useMemo(() => computeRegion(camera, frame), [camera, frame]);

  useImperativeHandle(ref, () => ({ showRegion: next => setCamera(fitCamera(next, frame)) }));

  const reportRegion = useEffectEvent(onRegionChange);
  useEffect(() => reportRegion(region), [region]);

  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan()
          .runOnJS(true)
          .onChange(event =>
            setCamera(current => panCamera(current, event.changeX, event.changeY)),
          ),
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(event => setCamera(current => zoomCamera(current, event.scaleChange))),
      ),
    [],
  );

  // react-native-web forwards `onWheel`, which React Native's types do not declare.
  const wheelProps = {
    onWheel: ({ deltaY }: { deltaY: number }) =>
      setCamera(current => zoomCamera(current, 2 ** (-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL))),
  };

  function computePosition(coordinates: Coordinates): { left: number; top: number } {
    const { x, y } = convertToPixel(camera, frame, projectCoordinates(coordinates));
    return { left: x, top: y };
  }

  const visibleMarkers = markers.filter(marker => {
    const position = computePosition(marker);
    const isInsideWidth = position.left > 0 && position.left < width;
    return isInsideWidth && position.top > top && position.top < height - bottom;
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...wheelProps}
        role="group"
        aria-label={`${accessibilityLabel} ${region.lat.toFixed(2)}, ${region.lng.toFixed(2)}`}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
        style={styles.map}
      >
        <Basemap camera={camera} frame={frame} isDark={isDark} />
        {userPosition && (
          <View style={[styles.anchor, computePosition(userPosition)]}>
            <View style={styles.userDot} />
          </View>
        )}
        {visibleMarkers.map(marker => (
          <View
            key={marker.id}
            style={[styles.anchor, computePosition(marker), { zIndex: marker.zIndex }]}
          >
            <Pressable
              role="button"
              aria-label={marker.accessibilityLabel}
              onPress={marker.onPress}
            >
              {marker.content}
            </Pressable>
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  anchor: {
    position: 'absolute',
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  userDot: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#0099FF',
    boxShadow: '0px 0px 0px 10px rgba(0, 153, 255, 0.18)',
  },
});
