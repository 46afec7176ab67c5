import { createTimesheet } from '@/domain/accounts/timesheet';
import type { WidgetConfig, WidgetKind } from '@/domain/model/appState';
import type { IsoDate } from '@/domain/model/dates';
import { buildWidgetData, type WidgetData, type WidgetPalette } from '@/formats/widgetSnapshot';
import type { Locale } from '@/locales/locale';
import type { Data } from '@/store/dataState';
import { createColors } from '@/ui/theme/theme';

function createPalette(
  { hue, colorMode }: WidgetConfig,
  systemMode: 'light' | 'dark',
): WidgetPalette {
  const { screen, control, border, accent, text } = createColors(
    hue,
    (colorMode === 'system' ? systemMode : colorMode) === 'dark',
  );
  return { screen, control, border, accent, text };
}

export function selectWidgetData(
  locale: Locale,
  { appState: { settings }, profiles }: Data,
  kind: WidgetKind,
  today: IsoDate,
): WidgetData {
  const config = settings.widgets[kind];
  const profile = profiles[config.profileId ?? settings.activeProfileId ?? ''];
  const appearance = {
    layout: config.layout,
    light: createPalette(config, 'light'),
    dark: createPalette(config, 'dark'),
  };
  return buildWidgetData(locale, appearance, profile && createTimesheet(profile), today);
}
