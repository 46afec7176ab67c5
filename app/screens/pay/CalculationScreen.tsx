import { Page } from '@/components/page/Page';
import { MonthStepper } from '@/components/period/steppers';
import { MonthStatement } from '@/components/statement/MonthStatement';
import { StatementHours } from '@/components/statement/StatementHours';
import { PayGate, useCanShowPay } from '@/components/trial/PayGate';
import type { ScreenProps } from '@/context/navigation';
import { useProfile, useToday } from '@/context/selectors';
import { getMonthRange, getYear } from '@/domain/model/dates';
import { findEmployedRange } from '@/domain/model/profile';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Stack';

export function CalculationScreen({ route, navigation }: ScreenProps<'Calculation'>) {
  const { month } = route.params;
  const { t } = useLocale();
  const today = useToday();
  const canShowPay = useCanShowPay();
  const { startDate } =
    findEmployedRange(useProfile(), getMonthRange(month)) ?? getMonthRange(month);
  const footer = (
    <Row wraps gap={6}>
      <Button
        grows
        variant="outlined"
        label={t('whatIf.title')}
        onPress={() =>
          navigation.navigate('WhatIf', {
            date: today.startsWith(month) ? today : startDate,
          })
        }
      />
      <Button
        grows
        label={t('slip.open')}
        onPress={() => navigation.navigate('SlipCheck', { month })}
      />
    </Row>
  );
  return (
    <Page
      title={t('statement.title')}
      helpTopic="calculation"
      actions={
        canShowPay && (
          <IconButton
            icon="bar_chart"
            label={t('statement.year')}
            onPress={() => navigation.navigate('YearOverview', { year: getYear(month) })}
          />
        )
      }
      footer={canShowPay && footer}
    >
      <MonthStepper
        month={month}
        onChange={(selected) => navigation.setParams({ month: selected })}
      />
      <PayGate>
        <MonthStatement month={month} />
      </PayGate>
      {!canShowPay && <StatementHours month={month} />}
    </Page>
  );
}
