import { useState } from 'react';
import { ScrollView } from 'react-native';

import { CalendarHeader } from '@/components/calendar/CalendarHeader';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { MonthSwipe } from '@/components/calendar/MonthSwipe';
import { TemplateBar } from '@/components/calendar/TemplateBar';
import { useDayHandlers } from '@/components/calendar/useDayHandlers';
import { SideMenu } from '@/components/menu/SideMenu';
import { useLayout, useToday } from '@/context/selectors';
import { addMonths, getMonth, getYear, isSupportedYear } from '@/domain/model/dates';
import { Screen } from '@/ui/Screen';
import { SPACE } from '@/ui/theme/theme';

export function CalendarScreen() {
  const today = useToday();
  const layout = useLayout();
  const [month, setMonth] = useState(getMonth(today));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [templateId, setTemplateId] = useState<string>();
  const handlers = useDayHandlers(templateId);

  function stepMonth(direction: 1 | -1) {
    const nextMonth = addMonths(month, direction);
    if (isSupportedYear(getYear(nextMonth))) setMonth(nextMonth);
  }

  return (
    <SideMenu month={month} isOpen={isMenuOpen} onOpenChange={setIsMenuOpen}>
      <Screen
        scrolls={false}
        header={
          <CalendarHeader
            month={month}
            onMonthChange={setMonth}
            onOpenMenu={() => setIsMenuOpen(true)}
          />
        }
      >
        <ScrollView contentContainerStyle={{ flexGrow: 1, padding: SPACE.tiny, paddingRight: 6 }}>
          <MonthSwipe onStep={stepMonth}>
            <MonthGrid month={month} layout={layout} today={today} handlers={handlers} />
          </MonthSwipe>
        </ScrollView>
        <TemplateBar selectedId={templateId} onSelect={setTemplateId} />
      </Screen>
    </SideMenu>
  );
}
