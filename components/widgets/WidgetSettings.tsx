import { Text as NativeText, useColorScheme, View } from 'react-native';

import { useDataStore } from '@/context/AppContext';
import { useToday } from '@/context/selectors';
import { WIDGET_LAYOUTS, type WidgetConfig, type WidgetKind } from '@/domain/model/appState';
import { buildWidgetTree, type WidgetNode } from '@/formats/widgetTree';
import { useLocale } from '@/locales/LocaleContext';
import { Card } from '@/ui/Card';
import { FieldFrame } from '@/ui/FieldFrame';

import { ChoiceChips } from '../form/choiceFields';
import { createColorModeOptions, createHueOptions } from '../layouts/appearanceOptions';
import { selectWidgetData } from './widgetData';

const PREVIEW_HEIGHTS: Record<WidgetKind, number> = { today: 120, month: 290 };
const ACTIVE_PROFILE = 'active';

function NodePreview({ node }: { node: WidgetNode }) {
  if ('text' in node)
    return (
      <NativeText numberOfLines={1} style={node.style}>
        {node.text}
      </NativeText>
    );
  return (
    <View style={node.style}>
      {node.children.map((child, index) => (
        <NodePreview key={index} node={child} />
      ))}
    </View>
  );
}

/** One widget's preview and settings. Each choice is saved at once. */
export function WidgetSettings({ kind }: { kind: WidgetKind }) {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const data = useDataStore((state) => state);
  const { widgets } = data.appState.settings;
  const config = widgets[kind];
  const changeConfig = (changes: Partial<WidgetConfig>) =>
    data.changeSettings({ widgets: { ...widgets, [kind]: { ...config, ...changes } } });
  return (
    <>
      <Card surface="card">
        <View
          accessible
          role="img"
          aria-label={t('common.preview')}
          style={{ height: PREVIEW_HEIGHTS[kind] }}
        >
          <NodePreview
            node={buildWidgetTree(
              kind,
              selectWidgetData(locale, data, kind, today),
              today,
              systemMode,
            )}
          />
        </View>
      </Card>
      <FieldFrame label={t('widgets.profile')}>
        <ChoiceChips
          values={[ACTIVE_PROFILE, ...Object.keys(data.profiles)]}
          getLabel={(id) => data.profiles[id]?.name ?? t('widgets.activeProfile')}
          selectedValue={config.profileId ?? ACTIVE_PROFILE}
          onSelect={(id) => changeConfig({ profileId: data.profiles[id]?.id })}
        />
      </FieldFrame>
      <FieldFrame label={t('layouts.title')}>
        <ChoiceChips
          values={WIDGET_LAYOUTS}
          getLabel={(layout) => t(`widgets.layouts.${layout}`)}
          selectedValue={config.layout}
          onSelect={(layout) => changeConfig({ layout })}
        />
      </FieldFrame>
      <FieldFrame label={t('layouts.hue')}>
        <ChoiceChips
          {...createHueOptions(locale)}
          selectedValue={config.hue}
          onSelect={(hue) => changeConfig({ hue })}
        />
      </FieldFrame>
      <FieldFrame label={t('layouts.colorMode')}>
        <ChoiceChips
          {...createColorModeOptions(locale)}
          selectedValue={config.colorMode}
          onSelect={(colorMode) => changeConfig({ colorMode })}
        />
      </FieldFrame>
    </>
  );
}
