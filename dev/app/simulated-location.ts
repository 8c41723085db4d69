import { locationFrom } from '@tam/app/adapters/common/location';
import type { Location, Position, PositionResult } from '@tam/app/src/ports/location';
import type { Point } from '@tam/core/check-ins/distance';
import { create } from 'zustand';

const METRES_PER_DEGREE = 111_195;

const northOf = ({ lat, lng }: Point, metres: number): Position => ({
  lat: lat + metres / METRES_PER_DEGREE,
  lng,
  accuracyM: 20,
  mockLocation: false,
});

/** Where the device can pretend to be, given a workplace. */
export const PLACES = {
  'At work': (workplace) => northOf(workplace, 40),
  '500 m away': (workplace) => northOf(workplace, 500),
  'Weak GPS': (workplace) => ({ ...northOf(workplace, 40), accuracyM: 250 }),
  Mocked: (workplace) => ({ ...northOf(workplace, 40), mockLocation: true }),
  Denied: () => 'denied',
  Real: null,
} satisfies Record<string, ((workplace: Point) => PositionResult) | null>;

export const usePlace = create<keyof typeof PLACES>(() => 'At work');

/** Reports the place that the dev panel has chosen, and follows when it chooses another. */
export const simulatedLocation = (real: Location, workplace: () => Promise<Point>): Location =>
  locationFrom(async (report, ask) => {
    const origin = await workplace();
    let stopReal: (() => void) | undefined;
    function move(): void {
      stopReal?.();
      const place = PLACES[usePlace.getState()];
      stopReal = place ? undefined : real.watch(report, { ask });
      if (place) report(place(origin));
    }
    move();
    const stopFollowing = usePlace.subscribe(move);
    return () => {
      stopFollowing();
      stopReal?.();
    };
  });
