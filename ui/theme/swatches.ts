/** Readable color pairs for shifts and appointments. */
export const COLOR_PAIRS = {
  yellow: { backgroundColor: '#ffc53d', textColor: '#4f3422' },
  orange: { backgroundColor: '#ffa057', textColor: '#3b1e0c' },
  red: { backgroundColor: '#ce2c31', textColor: '#ffffff' },
  pink: { backgroundColor: '#f6cee7', textColor: '#651249' },
  purple: { backgroundColor: '#8347b9', textColor: '#ffffff' },
  blue: { backgroundColor: '#3a5bc7', textColor: '#ffffff' },
  sky: { backgroundColor: '#a9daed', textColor: '#1d3e56' },
  teal: { backgroundColor: '#007a69', textColor: '#ffffff' },
  green: { backgroundColor: '#b2ddb5', textColor: '#203c25' },
  gray: { backgroundColor: '#60646c', textColor: '#ffffff' },
};

type SwatchName = keyof typeof COLOR_PAIRS;
export const SWATCH_NAMES = Object.keys(COLOR_PAIRS) as SwatchName[];

/** Returns the first pair whose background none of `items` has. */
export function suggestColorPair(items: readonly { backgroundColor: string }[]) {
  const usedColors = items.map(({ backgroundColor }) => backgroundColor);
  return (
    Object.values(COLOR_PAIRS).find((pair) => !usedColors.includes(pair.backgroundColor)) ??
    COLOR_PAIRS.gray
  );
}
