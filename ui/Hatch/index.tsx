import { LinearGradient } from 'expo-linear-gradient';

/** The fill is one square, which keeps its stripes at 45° in a parent of any smaller size. */
export const HATCH_SIZE = 160;
const STRIPE_COUNT = 40;

/** Each stripe is a colored half and a clear half, both with hard edges. */
const LOCATIONS = Array.from({ length: STRIPE_COUNT }, (_, index) =>
  [0, 0.5, 0.5, 1].map((offset) => (index + offset) / STRIPE_COUNT),
).flat();

/** Fills a parent that clips its overflow with diagonal stripes of `color` (`#rrggbb`). */
export function Hatch({ color }: { color: string }) {
  const stripeColor = `${color}2a`;
  const colors = LOCATIONS.map((_, index) => (index % 4 < 2 ? stripeColor : `${color}00`));
  return (
    <LinearGradient
      testID="hatch"
      // The two leading stops only satisfy the prop types, which ask for a minimum length.
      colors={[stripeColor, stripeColor, ...colors]}
      locations={[0, 0, ...LOCATIONS]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ position: 'absolute', top: 0, left: 0, width: HATCH_SIZE, height: HATCH_SIZE }}
    />
  );
}
