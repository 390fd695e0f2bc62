import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { MapViewHandle } from '../mapView';
import { NativeMapView } from './NativeMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  const { View } = require('react-native');
  class MapView extends Component {
    animateToRegion = mockAnimateToRegion;
    render() {
      return createElement(View, this.props);
    }
  }
  return { __esModule: true, default: MapView, Marker: View };
});

const BUSAN = { lat: 35.18, lng: 129.07, latDelta: 0.2, lngDelta: 0.1 };
const NATIVE_BUSAN = {
  latitude: 35.18,
  longitude: 129.07,
  latitudeDelta: 0.2,
  longitudeDelta: 0.1,
};

function renderMap() {
  const ref = createRef<MapViewHandle>();
  const onRegionChange = jest.fn();
  render(
    <NativeMapView
      ref={ref}
      accessibilityLabel="Map"
      initialRegion={{ lat: 37.5, lng: 127, latDelta: 1, lngDelta: 1 }}
      markers={[]}
      userPosition={null}
      isDark={false}
      insets={{ top: 100, bottom: 300 }}
      onRegionChange={onRegionChange}
    />,
  );
  return { ref, onRegionChange, map: screen.getByLabelText('Map') };
}

test('a region requested before the map is ready is shown once it is', () => {
  const { ref, map } = renderMap();
  act(() => ref.current?.showRegion(BUSAN));

  fireEvent(map, 'mapReady');

  expect(mockAnimateToRegion.mock.calls).toEqual([[NATIVE_BUSAN, 350]]);
});

test('the end of a camera movement reports the region', () => {
  const { onRegionChange, map } = renderMap();

  fireEvent(map, 'regionChangeComplete', NATIVE_BUSAN);

  expect(onRegionChange).toHaveBeenCalledWith(BUSAN);
});
