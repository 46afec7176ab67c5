import { z } from 'zod';

import { idSchema, nameSchema } from './fields';

export const HUES = [
  'iris',
  'blue',
  'teal',
  'grass',
  'orange',
  'crimson',
  'plum',
  'slate',
] as const;
export const COLOR_MODES = ['system', 'light', 'dark'] as const;
export const FONTS = ['jost', 'system', 'mono'] as const;
export const TEXT_SIZES = ['small', 'medium', 'large'] as const;
export const GRID_DENSITIES = ['compact', 'regular', 'spacious'] as const;
export const DAY_DETAILS = ['hours', 'times', 'none'] as const;

export const layoutSchema = z.strictObject({
  id: idSchema,
  name: nameSchema,
  hue: z.enum(HUES),
  colorMode: z.enum(COLOR_MODES),
  font: z.enum(FONTS),
  textSize: z.enum(TEXT_SIZES),
  gridDensity: z.enum(GRID_DENSITIES),
  /** What a day shows below its shift code. */
  dayDetail: z.enum(DAY_DETAILS),
  showsAppointments: z.boolean(),
  showsWeekColumn: z.boolean(),
});
export type CustomLayout = z.infer<typeof layoutSchema>;
export type Layout = Omit<CustomLayout, 'name'>;

export const DEFAULT_LAYOUT = {
  id: 'standard',
  hue: 'iris',
  colorMode: 'system',
  font: 'jost',
  textSize: 'medium',
  gridDensity: 'regular',
  dayDetail: 'hours',
  showsAppointments: true,
  showsWeekColumn: true,
} as const satisfies Layout;

export const PRESET_LAYOUTS = [
  DEFAULT_LAYOUT,
  { ...DEFAULT_LAYOUT, id: 'nightShift', hue: 'blue', colorMode: 'dark' },
  { ...DEFAULT_LAYOUT, id: 'roster', hue: 'teal', gridDensity: 'compact', dayDetail: 'times' },
  {
    ...DEFAULT_LAYOUT,
    id: 'largePrint',
    hue: 'slate',
    textSize: 'large',
    dayDetail: 'none',
    showsWeekColumn: false,
  },
] as const satisfies Layout[];
