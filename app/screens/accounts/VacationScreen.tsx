import { useState } from 'react';

import { Page } from '@/components/page/Page';
import { YearStepper } from '@/components/period/steppers';
import { VacationSummary } from '@/components/vacation/VacationSummary';
import type { ScreenProps } from '@/context/navigation';
import { usePayroll, useToday } from '@/context/selectors';
import { calculateVacationYear } from '@/domain/accounts/vacation';
import { createDate, getYear } from '@/domain/model/dates';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ValueRow } from '@/ui/ValueRow';

export function VacationScreen({ navigation }: ScreenProps<'Vacation'>) {
  const { t, formatLongDay, formatNumber } = useLocale();
  const today = useToday();
  const [year, setYear] = useState(getYear(today));
  const vacation = calculateVacationYear(usePayroll(), year, today);
  return (
    <Page
      title={t('vacation.title')}
      helpTopic="vacation"
      footer={
        <Button
          icon="add"
          label={t('vacation.add')}
          onPress={() =>
            navigation.navigate('Absence', {
              date: year === getYear(today) ? today : createDate(year, 1, 1),
            })
          }
        />
      }
    >
      <YearStepper year={year} onChange={setYear} />
      <VacationSummary vacation={vacation} />
      <Button
        variant="text"
        icon="edit"
        label={t('vacation.adjust')}
        onPress={() => navigation.navigate('VacationEditor', { year })}
      />
      {vacation.days.length === 0 ? (
        <EmptyState
          icon="beach_access"
          title={t('vacation.emptyTitle')}
          message={t('vacation.emptyMessage')}
        />
      ) : (
        <Card gap={0}>
          {vacation.days.map(({ date, vacationDayCount }) => (
            <ValueRow
              key={date}
              label={formatLongDay(date)}
              detail={t(date <= today ? 'vacation.taken' : 'vacation.planned')}
              value={formatNumber(vacationDayCount)}
              onPress={() => navigation.navigate('DayDetail', { date })}
            />
          ))}
        </Card>
      )}
    </Page>
  );
}
