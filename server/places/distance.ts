export type Point = { lat: number; lng: number };

const KM_PER_DEGREE = 111.2;

/** A flat-earth distance, which is close enough inside one region. */
export function kilometresBetween(a: Point, b: Point): number {
  const eastWest = (a.lng - b.lng) * Math.cos(((a.lat + b.lat) / 2) * (Math.PI / 180));
  return KM_PER_DEGREE * Math.hypot(a.lat - b.lat, eastWest);
}

export const nearest = <Place extends Point>(places: readonly Place[], to: Point): Place =>
  places.reduce((best, place) =>
    kilometresBetween(place, to) < kilometresBetween(best, to) ? place : best,
  );
