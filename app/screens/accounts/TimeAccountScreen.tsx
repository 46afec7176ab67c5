import { useState } from 'react';

import { CorrectionSection } from '@/components/accounts/accountRecords';
import { BalanceCard } from '@/components/accounts/BalanceCard';
import { LedgerYear } from '@/components/accounts/LedgerYear';
import { Page } from '@/components/page/Page';
import { useProfileEdits } from '@/components/page/useProfileEdits';
import { YearStepper } from '@/components/period/steppers';
import type { ScreenProps } from '@/context/navigation';
import { usePayroll, useToday } from '@/context/selectors';
import { getLastPlannedMonth, getLedgerMonthUntil } from '@/domain/accounts/balance';
import { getYear } from '@/domain/model/dates';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Stack';

export function TimeAccountScreen({ navigation }: ScreenProps<'TimeAccount'>) {
  const { t, formatMonth } = useLocale();
  const payroll = usePayroll();
  const today = useToday();
  const { tryEditProfile } = useProfileEdits();
  const [year, setYear] = useState(getYear(today));
  const lastPlannedMonth = getLastPlannedMonth(payroll, today);
  return (
    <Page
      title={t('accounts.timeAccount')}
      helpTopic="timeAccount"
      footer={
        <Button
          icon="add"
          label={t('accounts.addCorrection')}
          onPress={() => navigation.navigate('CorrectionEditor', {})}
        />
      }
    >
      {!payroll.profile.isOpeningBalanceConfirmed && (
        <Notice
          title={t('accounts.openingBalance')}
          message={t('accounts.openingQuestion')}
          actions={[
            {
              label: t('accounts.startAtZero'),
              onPress: () => void tryEditProfile(() => ({ isOpeningBalanceConfirmed: true })),
            },
            {
              label: t('accounts.enterOpening'),
              onPress: () => navigation.navigate('CorrectionEditor', { isOpeningBalance: true }),
            },
          ]}
        />
      )}
      <Row>
        <BalanceCard
          label={t('accounts.asOfToday')}
          minutes={getLedgerMonthUntil(payroll, today).closingMinutes}
        />
        <BalanceCard
          label={t('accounts.asPlanned', { month: formatMonth(lastPlannedMonth) })}
          minutes={payroll.getLedgerMonth(lastPlannedMonth).closingMinutes}
        />
      </Row>
      <YearStepper year={year} onChange={setYear} />
      <LedgerYear year={year} lastPlannedMonth={lastPlannedMonth} />
      <CorrectionSection period={String(year)} />
    </Page>
  );
}
