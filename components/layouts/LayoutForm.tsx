import { View } from 'react-native';

import { useDataStore, useServices } from '@/context/AppContext';
import { useCurrentMonth, useLayout, useSettings } from '@/context/selectors';
import { findById, removeById, upsertById } from '@/domain/model/collections';
import {
  DAY_DETAILS,
  FONTS,
  GRID_DENSITIES,
  type Layout,
  layoutSchema,
  TEXT_SIZES,
} from '@/domain/model/layout';
import { useLocale } from '@/locales/LocaleContext';
import { RADIUS, SPACE } from '@/ui/theme/theme';
import { ThemeProvider, useTheme } from '@/ui/theme/ThemeProvider';

import { MonthGrid } from '../calendar/MonthGrid';
import { ChoiceField, SwitchField } from '../form/choiceFields';
import { FormPage } from '../form/FormPage';
import { NameField } from '../form/typedFields';
import { useLastValidValues, useSchemaForm } from '../form/useSchemaForm';
import { createColorModeOptions, createHueOptions } from './appearanceOptions';

function GridExcerpt({ layout }: { layout: Layout }) {
  const { colors } = useTheme();
  const month = useCurrentMonth();
  return (
    <View
      aria-hidden
      style={{
        height: 170,
        padding: SPACE.tiny,
        overflow: 'hidden',
        borderWidth: 1,
        borderRadius: RADIUS.card,
        borderColor: colors.border,
        backgroundColor: colors.screen,
      }}
    >
      <MonthGrid month={month} layout={layout} />
    </View>
  );
}

function LayoutPreview() {
  const layout = useLastValidValues(layoutSchema);
  if (!layout) return null;
  return (
    <ThemeProvider layout={layout}>
      <GridExcerpt layout={layout} />
    </ThemeProvider>
  );
}

export function LayoutForm({ layoutId }: { layoutId?: string }) {
  const locale = useLocale();
  const { t } = locale;
  const { createId } = useServices();
  const { customLayouts } = useSettings();
  const activeLayout = useLayout();
  const changeSettings = useDataStore((state) => state.changeSettings);
  const stored = findById(customLayouts, layoutId);
  const form = useSchemaForm(
    layoutSchema,
    stored ?? { ...activeLayout, id: createId(), name: t('layouts.defaultName') },
  );
  return (
    <FormPage
      form={form}
      title={t('layouts.own')}
      helpTopic="layout"
      onSave={(layout) =>
        changeSettings({ customLayouts: upsertById(customLayouts, layout), layoutId: layout.id })
      }
      onDelete={
        stored && (() => changeSettings({ customLayouts: removeById(customLayouts, stored.id) }))
      }
    >
      <LayoutPreview />
      <ChoiceField name="hue" label={t('layouts.hue')} {...createHueOptions(locale)} />
      <ChoiceField
        name="colorMode"
        label={t('layouts.colorMode')}
        {...createColorModeOptions(locale)}
      />
      <ChoiceField
        name="font"
        label={t('layouts.font')}
        values={FONTS}
        getLabel={(font) => t(`layouts.fonts.${font}`)}
      />
      <ChoiceField
        name="textSize"
        label={t('layouts.textSize')}
        values={TEXT_SIZES}
        getLabel={(size) => t(`layouts.textSizes.${size}`)}
      />
      <ChoiceField
        name="gridDensity"
        label={t('layouts.gridDensity')}
        values={GRID_DENSITIES}
        getLabel={(density) => t(`layouts.gridDensities.${density}`)}
      />
      <ChoiceField
        name="dayDetail"
        label={t('layouts.dayDetail')}
        values={DAY_DETAILS}
        getLabel={(detail) => t(`layouts.dayDetails.${detail}`)}
      />
      <SwitchField name="showsAppointments" label={t('layouts.showsAppointments')} />
      <SwitchField name="showsWeekColumn" label={t('layouts.showsWeekColumn')} />
      <NameField name="name" label={t('common.name')} />
    </FormPage>
  );
}
