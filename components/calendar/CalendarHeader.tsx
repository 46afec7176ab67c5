import { useState } from 'react';

import { useAppNavigation } from '@/context/navigation';
import { useCurrentMonth } from '@/context/selectors';
import { getMonthNumber, getYear, type IsoMonth } from '@/domain/model/dates';
import { useLocale } from '@/locales/LocaleContext';
import { Header } from '@/ui/Header';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { TOUCH_SIZE } from '@/ui/theme/theme';
import { Touchable } from '@/ui/Touchable';

import { SaveFailureBanner } from '../backup/SaveFailureBanner';
import { MonthPickerSheet } from '../period/MonthPickerSheet';
import { CalendarBanners } from './CalendarBanners';
import { CalendarFigures } from './CalendarFigures';

interface Props {
  month: IsoMonth;
  onMonthChange: (month: IsoMonth) => void;
  onOpenMenu: () => void;
}

export function CalendarHeader({ month, onMonthChange, onOpenMenu }: Props) {
  const { t, formatMonth, formatMonthName } = useLocale();
  const navigation = useAppNavigation();
  const currentMonth = useCurrentMonth();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Header>
        <IconButton icon="menu" label={t('menu.open')} onPress={onOpenMenu} />
        <Touchable
          aria-label={`${formatMonth(month)}, ${t('calendar.pickMonth')}`}
          onPress={() => setIsPickerOpen(true)}
          style={{
            flex: 1,
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            alignContent: 'center',
            columnGap: 6,
            minHeight: TOUCH_SIZE,
            paddingLeft: 4,
          }}
        >
          <Text variant="title">{formatMonthName(getMonthNumber(month))}</Text>
          <Row gap={0}>
            <Text variant="title" tone="accent">
              {getYear(month)}
            </Text>
            <Icon name="expand_more" size={20} />
          </Row>
        </Touchable>
        {month !== currentMonth && (
          <IconButton
            icon="today"
            label={t('calendar.today')}
            onPress={() => onMonthChange(currentMonth)}
          />
        )}
        <IconButton
          icon="event_repeat"
          label={t('rotation.title')}
          onPress={() => navigation.navigate('Rotation', { month })}
        />
      </Header>
      <SaveFailureBanner />
      <CalendarFigures month={month} />
      <CalendarBanners />
      {isPickerOpen && (
        <MonthPickerSheet
          month={month}
          onSelect={onMonthChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
