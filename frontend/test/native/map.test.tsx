import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import MapView, { Circle, Marker, Polygon, Polyline } from 'react-native-maps';
import { captureRef } from 'react-native-view-shot';
import { CampusMap } from '@/components/map/CampusMap';
import LeafletView from '@/components/map/leaflet/LeafletView';

let mockHasKey = true;
const mockCommands = { animateToRegion: jest.fn(), takeSnapshot: jest.fn() };

jest.mock('@/config/env', () => ({
  get hasAndroidMapsKey() {
    return mockHasKey;
  },
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('@/components/common/Icon', () => ({ Icon: () => null }));
jest.mock('@/components/map/leaflet/LeafletView', () => ({ __esModule: true, default: () => null }));
// Like the library's MapView, this one mounts its children only once the native map is ready.
jest.mock('react-native-maps', () => {
  const { useImperativeHandle, useState, createElement } = require('react');
  const { View } = require('react-native');
  function Map({ ref, children, onMapReady }) {
    const [ready, setReady] = useState(false);
    useImperativeHandle(ref, () => mockCommands);
    const onNativeReady = () => (setReady(true), onMapReady());
    return createElement(View, { testID: 'system-map', onNativeReady }, ready ? children : null);
  }
  const part = () => (props) => props.children ?? null;
  return { __esModule: true, default: Map, Marker: part(), Circle: part(), Polygon: part(), Polyline: part() };
});

const ring = (r) =>
  [
    [-r, -r],
    [r, -r],
    [r, r],
    [-r, r],
    [-r, -r],
  ].map(([x, y]) => [10 + x, 50 + y]);
const hall = { id: 'hall', name: '<b>Hall</b>', lat: 50, lon: 10, outline: [[ring(0.0004), ring(0.0001)]] };
const campus = { places: [hall], tileUrl: null };
const pin = { id: 'pin', kind: 'report', lat: 50.0003, lon: 10.0003, accuracyM: 12 };
const at = (latitude, longitude, more = {}) => ({ nativeEvent: { coordinate: { latitude, longitude }, ...more } });

const map = (props = {}) => <CampusMap campus={campus} markers={[pin]} label="Map" {...props} />;
const systemMap = () => screen.UNSAFE_getByType(MapView).props;
const marker = (id) => screen.UNSAFE_getAllByType(Marker).find(({ props }) => props.identifier === id).props;
const becomeReady = () => fireEvent(screen.getByTestId('system-map'), 'nativeReady');
const layOut = () =>
  fireEvent(screen.getByTestId('system-map-frame'), 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
const open = (props?) => (render(map(props)), layOut(), becomeReady());

async function capture(ref) {
  const image = ref.current.capture();
  await act(() => jest.advanceTimersByTimeAsync(7000));
  return image;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockHasKey = true;
});
afterEach(() => jest.useRealTimers());

describe('the renderer', () => {
  it('is Leaflet only on Android without a key', () => {
    mockHasKey = false;
    render(map());
    expect(screen.UNSAFE_queryAllByType(LeafletView)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
    expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  });

  it('tells Leaflet that it is in a web view, whose canvas a capture would miss', () => {
    mockHasKey = false;
    render(map());
    const told = screen.UNSAFE_queryAllByType(LeafletView).map(({ props }) => props.inWebView);
    expect(told).toEqual(Platform.OS === 'android' ? [true] : []);
  });

  it('is the system map with a key, and never asks for the Google provider on iOS', () => {
    render(map());
    expect(systemMap().provider).toBeUndefined();
  });
});

describe('the system map', () => {
  it('fits nothing until it is ready and has a size', () => {
    render(map());
    becomeReady();
    expect(mockCommands.animateToRegion).not.toHaveBeenCalled();
    layOut();
    expect(mockCommands.animateToRegion).toHaveBeenCalledWith(
      expect.objectContaining({ latitude: expect.closeTo(pin.lat, 6), longitude: expect.closeTo(pin.lon, 6) }),
      0,
    );
  });

  it('draws outlines with their courtyards, names as text, the accuracy circle and the trail', () => {
    open({ trail: [hall, pin] });
    const { coordinates, holes } = screen.UNSAFE_getByType(Polygon).props;
    expect(coordinates[0]).toEqual({ latitude: 50 - 0.0004, longitude: 10 - 0.0004 });
    expect(holes).toHaveLength(1);
    expect(screen.getByText('<b>Hall</b>')).toBeTruthy();
    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ radius: 12, center: { latitude: pin.lat } });
    expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toHaveLength(2);
  });

  it('keeps the same shapes mounted across a pan over thousands of places, and draws those in view', () => {
    const places = Array.from({ length: 3000 }, (_, index) => {
      const east = index * 0.001;
      const outline = index % 2 ? null : [[ring(0.0002).map(([lon, lat]) => [lon + east, lat])]];
      return { id: `p${index}`, name: `Place ${index}`, lat: 50, lon: 10 + east, outline };
    });
    const shapes = () => [...screen.UNSAFE_getAllByType(Polygon), ...screen.UNSAFE_getAllByType(Circle)];
    const westEdges = () => shapes().map(({ props }) => (props.center ?? props.coordinates[0]).longitude);
    open({ campus: { ...campus, places }, markers: [] });
    const before = shapes();
    expect(before).toHaveLength(700);

    for (const longitude of [12.9, 10.1, 11.5]) {
      const drawn = westEdges();
      const region = { latitude: 50, longitude, latitudeDelta: 0.01, longitudeDelta: 0.0105 };
      act(() => systemMap().onRegionChangeComplete(region, { isGesture: true }));
      expect(shapes().map((shape, slot) => shape === before[slot])).toEqual(Array(700).fill(true));
      expect(westEdges().filter((west) => Math.abs(west - longitude) < 0.0053)).toHaveLength(11);
      expect(westEdges().filter((west, slot) => west !== drawn[slot]).length).toBeLessThanOrEqual(11);
    }
  });

  it('picks by a tap or by dragging the first marker, but not by pressing a marker', () => {
    const onPick = jest.fn();
    const onMarkerPress = jest.fn();
    open({ onPick, onMarkerPress, markers: [pin, { ...pin, id: 'me', kind: 'person' }] });
    act(() => systemMap().onPress(at(50.1, 10.1)));
    act(() => systemMap().onPress(at(1, 1, { action: 'marker-press' })));
    act(() => marker('pin').onDragEnd(at(50.2, 10.2)));
    act(() => marker('me').onPress());
    expect(onPick.mock.calls).toEqual([[{ lat: 50.1, lon: 10.1 }], [{ lat: 50.2, lon: 10.2 }]]);
    expect([marker('pin').draggable, marker('me').draggable]).toEqual([true, false]);
    expect(onMarkerPress).toHaveBeenCalledWith('me');
  });

  it('zooms in instead of picking when a whole country is in view', () => {
    const onPick = jest.fn();
    open({ onPick });
    act(() =>
      systemMap().onRegionChangeComplete({ latitude: 50, longitude: 10, latitudeDelta: 8, longitudeDelta: 8 }, {}),
    );
    act(() => systemMap().onPress(at(51, 11)));
    expect(onPick).not.toHaveBeenCalled();
    expect(mockCommands.animateToRegion).toHaveBeenLastCalledWith(expect.objectContaining({ latitudeDelta: 1 }));
  });

  it('follows its markers until the user moves it, and again after Recentre', () => {
    const centre = () => mockCommands.animateToRegion.mock.lastCall[0].latitude;
    open();
    screen.rerender(map({ markers: [{ ...pin, lat: 50.01 }] }));
    expect(centre()).toBeCloseTo(50.01, 5);
    act(() => systemMap().onPanDrag());
    screen.rerender(map({ markers: [{ ...pin, lat: 50.02 }] }));
    expect(centre()).toBeCloseTo(50.01, 5);
    fireEvent.press(screen.getByLabelText('Recentre the map'));
    expect(centre()).toBeCloseTo(50.02, 5);
  });

  it('is captured as a file URI, by its own snapshot on Android', async () => {
    const ref = createRef();
    mockCommands.takeSnapshot.mockResolvedValue('file:///cache/google.png');
    jest.mocked(captureRef).mockResolvedValue('/tmp/apple.png');
    open({ ref, interactive: false });
    expect(await capture(ref)).toBe(Platform.OS === 'android' ? 'file:///cache/google.png' : 'file:///tmp/apple.png');
  });

  it.each([
    ['fails', () => Promise.reject(new Error('No map'))],
    ['never ends', () => new Promise(() => {})],
  ])('gives no image when the capture %s', async (_, outcome) => {
    const ref = createRef();
    mockCommands.takeSnapshot.mockImplementation(outcome);
    jest.mocked(captureRef).mockImplementation(outcome);
    open({ ref });
    expect(await capture(ref)).toBeNull();
  });
});
