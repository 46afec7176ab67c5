import { useState } from 'react';

import { PayoutSection } from '@/components/accounts/accountRecords';
import { OpenHours } from '@/components/accounts/OpenHours';
import { OvertimeMovements } from '@/components/accounts/OvertimeMovements';
import { Page } from '@/components/page/Page';
import { YearStepper } from '@/components/period/steppers';
import type { ScreenProps } from '@/context/navigation';
import { useToday } from '@/context/selectors';
import { getYear } from '@/domain/model/dates';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';

export function OvertimeAccountScreen({ navigation }: ScreenProps<'OvertimeAccount'>) {
  const { t } = useLocale();
  const [year, setYear] = useState(getYear(useToday()));
  return (
    <Page
      title={t('accounts.overtimeAccount')}
      helpTopic="overtimeAccount"
      footer={
        <Button
          icon="payments"
          label={t('accounts.addPayout')}
          onPress={() => navigation.navigate('PayoutEditor', {})}
        />
      }
    >
      <OpenHours />
      <Section title={t('accounts.movements')}>
        <YearStepper year={year} onChange={setYear} />
        <OvertimeMovements year={year} />
      </Section>
      <PayoutSection period={String(year)} />
    </Page>
  );
}
