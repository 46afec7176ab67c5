import { HueDot } from '@/components/layouts/appearanceOptions';
import { Page } from '@/components/page/Page';
import { useDataStore } from '@/context/AppContext';
import type { ScreenProps } from '@/context/navigation';
import { useIsLocked, useLayout, useSettings } from '@/context/selectors';
import { type Layout, PRESET_LAYOUTS } from '@/domain/model/layout';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Row, Stack } from '@/ui/Stack';

export function LayoutsScreen({ navigation }: ScreenProps<'Layouts'>) {
  const { t } = useLocale();
  const { customLayouts } = useSettings();
  const activeLayout = useLayout();
  const isLocked = useIsLocked();
  const changeSettings = useDataStore((state) => state.changeSettings);
  const renderOption = ({ id, hue }: Layout, title: string, subtitle?: string) => (
    <ListRow
      key={id}
      leading={<HueDot hue={hue} />}
      title={title}
      subtitle={subtitle}
      isSelected={id === activeLayout.id}
      onPress={() => changeSettings({ layoutId: id })}
    />
  );
  return (
    <Page
      title={t('layouts.title')}
      helpTopic="layout"
      footer={
        !isLocked && (
          <Button
            icon="add"
            label={t('layouts.own')}
            onPress={() => navigation.navigate('LayoutEditor', {})}
          />
        )
      }
    >
      {PRESET_LAYOUTS.map((layout) =>
        renderOption(
          layout,
          t(`layouts.presets.${layout.id}`),
          t(`layouts.presetSummaries.${layout.id}`),
        ),
      )}
      {isLocked ? (
        <Notice
          message={t('trial.layoutsLocked')}
          actions={[{ label: t('trial.unlock'), onPress: () => navigation.navigate('Unlock') }]}
        />
      ) : (
        customLayouts.map((layout) => (
          <Row key={layout.id} gap={0}>
            <Stack grows>{renderOption(layout, layout.name)}</Stack>
            <IconButton
              icon="edit"
              label={t('common.edit', { name: layout.name })}
              onPress={() => navigation.navigate('LayoutEditor', { layoutId: layout.id })}
            />
          </Row>
        ))
      )}
    </Page>
  );
}
