import { Page } from '@/components/page/Page';
import { PayGate } from '@/components/trial/PayGate';
import { WhatIfForm } from '@/components/whatIf/WhatIfForm';
import type { ScreenProps } from '@/context/navigation';
import { useLocale } from '@/locales/LocaleContext';

export function WhatIfScreen({ route }: ScreenProps<'WhatIf'>) {
  const { t } = useLocale();
  return (
    <Page isModal title={t('whatIf.title')} helpTopic="whatIf">
      <PayGate>
        <WhatIfForm {...route.params} />
      </PayGate>
    </Page>
  );
}
