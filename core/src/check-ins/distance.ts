import type { Workplace } from '../company/entities';

export interface Point {
  lat: number;
  lng: number;
}

export type Site = Omit<Workplace, 'companyId'>;

export interface NearestWorkplace {
  workplaceId: string;
  workplaceName: string;
  radiusM: number;
  distanceM: number;
}

const EARTH_RADIUS_M = 6_371_000;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;

/** To the centimetre, so that rounding error cannot put a point on the radius outside it. */
export function metresBetween(a: Point, b: Point): number {
  const across = Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  const angle = 2 * Math.asin(Math.min(1, Math.sqrt(haversine(b.lat - a.lat) + across)));
  return Math.round(angle * EARTH_RADIUS_M * 100) / 100;
}

export function nearestWorkplace(point: Point, workplaces: readonly Site[]): NearestWorkplace | undefined {
  return workplaces
    .map(({ id, name, radiusM, ...centre }) => ({
      workplaceId: id,
      workplaceName: name,
      radiusM,
      distanceM: metresBetween(point, centre),
    }))
    .sort((a, b) => a.distanceM - b.distanceM || b.radiusM - a.radiusM)[0];
}
