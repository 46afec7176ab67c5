import { colord } from 'colord';

import { HUES } from '@/domain/model/layout';

import { COLOR_PAIRS } from './swatches';
import { createColors } from './theme';

const SURFACES = ['screen', 'sheet', 'control', 'card', 'positiveSurface', 'negativeSurface'];
const PAIRS = [
  ...['text', 'accent', 'positive', 'negative'].flatMap((tone) =>
    SURFACES.map((surface) => [tone, surface]),
  ),
  ['text', 'border'],
  ['accent', 'border'],
  ['onAccent', 'accent'],
  ['onAccent', 'negative'],
];

test.each(
  HUES.flatMap((hue) => [
    [hue, false],
    [hue, true],
  ]),
)('text in %s (dark: %s) has a contrast of 4.5 on every surface', (hue, isDark) => {
  const colors = createColors(hue, isDark);

  expect(
    PAIRS.filter(([tone, surface]) => !colord(colors[tone]).isReadable(colors[surface])),
  ).toEqual([]);
});

test.each(Object.entries(COLOR_PAIRS))(
  'the %s swatch has a contrast of 4.5',
  (_name, { textColor, backgroundColor }) => {
    expect(colord(textColor).contrast(backgroundColor)).toBeGreaterThanOrEqual(4.5);
  },
);
