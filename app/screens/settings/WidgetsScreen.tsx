import { useState } from 'react';

import { Page } from '@/components/page/Page';
import { WidgetSettings } from '@/components/widgets/WidgetSettings';
import { WIDGET_KINDS, type WidgetKind } from '@/domain/model/appState';
import { useLocale } from '@/locales/LocaleContext';
import { Notice } from '@/ui/Notice';
import { Tabs } from '@/ui/Tabs';

export function WidgetsScreen() {
  const { t } = useLocale();
  const [kind, setKind] = useState<WidgetKind>('today');
  return (
    <Page title={t('widgets.title')} helpTopic="widgets">
      <Tabs
        values={WIDGET_KINDS}
        selectedValue={kind}
        getLabel={(value) => t(`widgets.kinds.${value}`)}
        onSelect={setKind}
      />
      <WidgetSettings kind={kind} />
      <Notice message={t('widgets.howToAdd')} />
    </Page>
  );
}
