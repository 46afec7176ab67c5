import * as radix from '@radix-ui/colors';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

export type Hue = 'iris' | 'blue' | 'teal' | 'grass' | 'orange' | 'crimson' | 'plum' | 'slate';

export interface ThemeOptions {
  hue: Hue;
  isDark: boolean;
  font: keyof typeof BODY_FONTS;
  textSize: keyof typeof TEXT_SCALES;
}

export const RADIUS = { tag: 6, chip: 12, field: 15, card: 20, sheet: 25, pill: 999 };
export const SPACE = { tiny: 4, gap: 10, inset: 15, screen: 20 };
export const TOUCH_SIZE = 44;

const TEXT_SCALES = { small: 0.92, medium: 1, large: 1.15 };
const BODY_FONTS = {
  jost: {
    regular: { fontFamily: 'Jost_400Regular' },
    strong: { fontFamily: 'Jost_600SemiBold' },
    heavy: { fontFamily: 'Jost_800ExtraBold' },
  },
  system: {
    regular: { fontWeight: '400' },
    strong: { fontWeight: '600' },
    heavy: { fontWeight: '800' },
  },
  mono: {
    regular: { fontFamily: 'JetBrainsMono_500Medium', letterSpacing: -0.8 },
    strong: { fontFamily: 'JetBrainsMono_700Bold', letterSpacing: -0.8 },
    heavy: { fontFamily: 'JetBrainsMono_700Bold', letterSpacing: -0.8 },
  },
} as const;

type Scale = Hue | 'red';

function getStep(scale: Scale, isDark: boolean, step: number): string {
  const steps: Record<string, string> = radix[isDark ? (`${scale}Dark` as const) : scale];
  const color = steps[`${scale}${step}`];
  if (!color) throw new RangeError(`step must be an integer from 1 to 12, received ${step}`);
  return color;
}

/** Step 11 is the text step, but in some light scales it misses a contrast of 4.5 on step 5. */
function getAccent(scale: Scale, isDark: boolean): string {
  const accent = colord(getStep(scale, isDark, 11));
  return (
    accent.isReadable(getStep(scale, isDark, 5))
      ? accent
      : accent.mix(getStep(scale, isDark, 12), 0.4)
  ).toHex();
}

export function createColors(hue: Hue, isDark: boolean) {
  const getHueStep = (step: number) => getStep(hue, isDark, step);
  return {
    screen: getHueStep(1),
    sheet: getHueStep(2),
    control: getHueStep(3),
    card: getHueStep(4),
    border: getHueStep(5),
    outline: getHueStep(8),
    solid: getHueStep(9),
    accent: getAccent(hue, isDark),
    onAccent: getHueStep(1),
    text: getHueStep(12),
    positive: getAccent('grass', isDark),
    positiveSurface: getStep('grass', isDark, 3),
    negative: getAccent('red', isDark),
    negativeSurface: getStep('red', isDark, 3),
    backdrop: '#00000080',
  };
}

export function createTheme({ hue, isDark, font, textSize }: ThemeOptions) {
  const body = BODY_FONTS[font];
  const display = { fontFamily: 'BricolageGrotesque_700Bold' };
  const createSize = (fontSize: number, lineHeight: number) => ({
    fontSize: Math.round(fontSize * TEXT_SCALES[textSize]),
    lineHeight: Math.round(lineHeight * TEXT_SCALES[textSize]),
  });
  return {
    isDark,
    colors: createColors(hue, isDark),
    typography: {
      headline: { ...display, ...createSize(35, 42) },
      title: { ...display, ...createSize(23, 28) },
      figure: { ...display, ...createSize(16, 20) },
      body: { ...body.regular, ...createSize(16, 22) },
      strong: { ...body.strong, ...createSize(16, 22) },
      caption: { ...body.regular, ...createSize(14, 19) },
      label: { ...body.strong, ...createSize(14, 19) },
      section: { ...body.heavy, ...createSize(13, 18), textTransform: 'uppercase' as const },
      micro: { ...body.regular, ...createSize(11, 14) },
      microStrong: { ...body.heavy, ...createSize(11, 14) },
      amount: { fontFamily: 'JetBrainsMono_500Medium', ...createSize(14, 22) },
      amountStrong: { fontFamily: 'JetBrainsMono_700Bold', ...createSize(14, 22) },
    },
  };
}
export type Theme = ReturnType<typeof createTheme>;

/** Returns `textColor` if it is readable on `backgroundColor`, otherwise white or black. */
export function ensureReadableColor(textColor: string, backgroundColor: string): string {
  return (
    [textColor, '#ffffff'].find((color) => colord(color).isReadable(backgroundColor)) ?? '#000000'
  );
}
