import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';

import { isMapAvailable } from './config';
import { mapService as map, MARKER_TRACKING_MS } from './map';

const mockAnimateCamera = jest.fn();

jest.mock('./config', () => ({ isMapAvailable: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return createElement('Map', props);
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Circle: 'Circle' };
});
jest.useFakeTimers();

const coordinates = { lat: 19.4, lng: -99.1 };
const latLng = { latitude: 19.4, longitude: -99.1 };

function renderMap(props) {
  const region = { ...coordinates, latDelta: 0.01, lngDelta: 0.01 };
  return render(<map.View testID="map" initialRegion={region} colorScheme="light" {...props} />);
}

function buildMarker(props) {
  return <map.Marker testID="marker" coordinates={coordinates} {...props} />;
}

beforeEach(() => isMapAvailable.mockReturnValue(true));

test('renders the fallback and no native map without a Maps key', async () => {
  isMapAvailable.mockReturnValue(false);

  await renderMap({ fallback: <Text>No map</Text> });

  expect(screen.getByText('No map')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
});

test('reports a tap on the map but not a tap on a marker', async () => {
  const onPress = jest.fn();
  await renderMap({ onPress });

  screen.getByTestId('map').props.onPress({ nativeEvent: { action: 'press', coordinate: latLng } });
  screen
    .getByTestId('map')
    .props.onPress({ nativeEvent: { action: 'marker-press', coordinate: latLng } });

  expect(onPress.mock.calls).toEqual([[coordinates]]);
});

test('reports the region after a move', async () => {
  const onRegionChange = jest.fn();
  await renderMap({ onRegionChange });

  await fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    ...latLng,
    latitudeDelta: 1,
    longitudeDelta: 2,
  });

  expect(onRegionChange).toHaveBeenCalledWith({ ...coordinates, latDelta: 1, lngDelta: 2 });
});

test('defers a move until the map is ready', async () => {
  const ref = createRef();
  await renderMap({ ref });

  ref.current.moveTo(coordinates);
  expect(mockAnimateCamera).not.toHaveBeenCalled();

  await fireEvent(screen.getByTestId('map'), 'mapReady');
  expect(mockAnimateCamera).toHaveBeenCalledWith({ center: latLng }, expect.anything());
});

test('reports where a marker was dropped', async () => {
  const onDragEnd = jest.fn();
  await render(buildMarker({ onDragEnd }));

  await fireEvent(screen.getByTestId('marker'), 'dragEnd', { nativeEvent: { coordinate: latLng } });

  expect(onDragEnd).toHaveBeenCalledWith(coordinates);
});

test('stops redrawing a marker until its redrawKey changes', async () => {
  await render(buildMarker({ redrawKey: 'idle' }));
  await act(() => jest.advanceTimersByTime(MARKER_TRACKING_MS));
  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);

  await screen.rerender(buildMarker({ redrawKey: 'selected' }));

  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', Platform.OS === 'android');
});
