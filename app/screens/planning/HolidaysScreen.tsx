import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { HolidayRow } from '@/components/holidays/HolidayRow';
import { useHolidayRefresh } from '@/components/holidays/useHolidayRefresh';
import { Page } from '@/components/page/Page';
import { YearStepper } from '@/components/period/steppers';
import type { ScreenProps } from '@/context/navigation';
import { useProfile, useToday } from '@/context/selectors';
import { listHolidays } from '@/domain/calendar/holidays';
import { createMonth, getYear } from '@/domain/model/dates';
import { getMonthEndTerms } from '@/domain/model/profile';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { Row, Stack } from '@/ui/Stack';
import { SPACE } from '@/ui/theme/theme';

export function HolidaysScreen({ navigation }: ScreenProps<'Holidays'>) {
  const { t } = useLocale();
  const profile = useProfile();
  const refreshHolidays = useHolidayRefresh();
  const [year, setYear] = useState(getYear(useToday()));
  const { state } = getMonthEndTerms(profile, createMonth(year, 12));
  const footer = (
    <Row wraps gap={6}>
      <Button
        grows
        variant="outlined"
        label={t('holidays.refresh')}
        onPress={() => refreshHolidays(state, year)}
      />
      <Button
        grows
        label={t('holidays.add')}
        onPress={() => navigation.navigate('HolidayEditor', { year })}
      />
    </Row>
  );
  return (
    <Page scrolls={false} title={t('holidays.title')} helpTopic="holidays" footer={footer}>
      <FlashList
        data={listHolidays(profile, year)}
        contentContainerStyle={{ padding: SPACE.screen, paddingTop: SPACE.tiny }}
        ListHeaderComponent={
          <Stack>
            <YearStepper year={year} onChange={setYear} />
            <Section title={t(`states.${state}`)} />
          </Stack>
        }
        renderItem={({ item }) => <HolidayRow holiday={item} />}
      />
    </Page>
  );
}
