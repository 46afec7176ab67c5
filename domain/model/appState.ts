import { z } from 'zod';

import { findById } from './collections';
import { dateSchema, idSchema, nameSchema } from './fields';
import {
  COLOR_MODES,
  DEFAULT_LAYOUT,
  HUES,
  type Layout,
  layoutSchema,
  PRESET_LAYOUTS,
} from './layout';

export const WIDGET_KINDS = ['today', 'month'] as const;
export const WIDGET_LAYOUTS = ['detailed', 'compact'] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

const widgetConfigSchema = z.strictObject({
  /** Undefined follows the active profile. */
  profileId: idSchema.optional(),
  layout: z.enum(WIDGET_LAYOUTS),
  hue: z.enum(HUES),
  colorMode: z.enum(COLOR_MODES),
});
export type WidgetConfig = z.infer<typeof widgetConfigSchema>;

/** The device-wide settings that a backup carries. The trial is deliberately not among them. */
export const settingsSchema = z.strictObject({
  activeProfileId: idSchema.optional(),
  layoutId: idSchema,
  customLayouts: z.array(layoutSchema).max(100, 'countTooLarge'),
  widgets: z.record(z.enum(WIDGET_KINDS), widgetConfigSchema),
});
export type Settings = z.infer<typeof settingsSchema>;

/** `name` identifies a profile to the user even when its row cannot be read. */
const profileReferenceSchema = z.strictObject({
  id: idSchema,
  name: nameSchema,
  storageKey: z.string(),
});
export type ProfileReference = z.infer<typeof profileReferenceSchema>;

const dataSetSchema = z.strictObject({
  profiles: z.array(profileReferenceSchema),
  settings: settingsSchema,
});

export const appStateSchema = dataSetSchema.extend({
  lastBackupDate: dateSchema.optional(),
  /** What the last restore replaced. Its rows stay in storage, so that it can be reverted. */
  replacedData: dataSetSchema.optional(),
  /** True from a restore until the first edit: the profiles then still exist in the backup file. */
  isUneditedRestore: z.boolean().optional(),
});
export type AppState = z.infer<typeof appStateSchema>;

const DEFAULT_WIDGET_CONFIG: WidgetConfig = {
  layout: 'detailed',
  hue: 'iris',
  colorMode: 'system',
};

export const INITIAL_APP_STATE: AppState = {
  profiles: [],
  settings: {
    layoutId: DEFAULT_LAYOUT.id,
    customLayouts: [],
    widgets: { today: DEFAULT_WIDGET_CONFIG, month: DEFAULT_WIDGET_CONFIG },
  },
};

/** While the app is locked, only presets apply. */
export function selectLayout({ layoutId, customLayouts }: Settings, isLocked: boolean): Layout {
  return (
    findById<Layout>([...PRESET_LAYOUTS, ...(isLocked ? [] : customLayouts)], layoutId) ??
    DEFAULT_LAYOUT
  );
}
