import type { Bounds, LatLon } from '@campus/domain/rules/geo';
import type { LatLng, Region } from 'react-native-maps';
import type { Box } from '../labels';

const MARGIN = 1.15;

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toLatLon({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

/** MapKit throws on a region larger than the globe. */
export function regionAround({ south, west, north, east }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.min((north - south) * MARGIN, 170),
    longitudeDelta: Math.min((east - west) * MARGIN, 350),
  };
}

export function boundsOfRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return {
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  };
}

/** Where a point falls when the region is fitted into a box. Flat is exact enough across a campus. */
export function projection(region: Region, box: Box): (point: LatLon) => { x: number; y: number } {
  const squeeze = Math.cos((region.latitude * Math.PI) / 180);
  const perDegree = Math.min(box.width / (region.longitudeDelta * squeeze), box.height / region.latitudeDelta);
  return ({ lat, lon }) => ({
    x: box.left + box.width / 2 + (lon - region.longitude) * squeeze * perDegree,
    y: box.top + box.height / 2 + (region.latitude - lat) * perDegree,
  });
}
