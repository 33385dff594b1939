import type { TestUser } from './testServer';

export const WALK = { destLat: 49.26, destLon: -123.25, expectedMinutes: 5 };

export const pointAt = (time: number, lat = 49.26) => ({
  lat,
  lon: -123.25,
  accuracyM: 5,
  at: new Date(time).toISOString(),
});

/** Starts a five-minute escort, and gives the `params` of its routes. */
export async function startWalk(walker: TestUser, orgParams: { id: string }): Promise<{ id: string }> {
  const { id } = await walker.call('startEscort', { params: orgParams, body: WALK });
  return { id };
}
