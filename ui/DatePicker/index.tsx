import { useCalendar } from '@marceloterreiro/flash-calendar';

import { useLocale } from '@/locales/LocaleContext';

import { Row, Stack } from '../Stack';
import { Caption, Text } from '../Text';
import { RADIUS, TOUCH_SIZE } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable } from '../Touchable';

interface Props {
  /** `YYYY-MM`. */
  month: string;
  selectedDate: string | undefined;
  onSelect: (date: string) => void;
}

export function DatePicker({ month, selectedDate, onSelect }: Props) {
  const { formatLongDay, formatShortWeekday } = useLocale();
  const { colors } = useTheme();
  const { weeksList, weekDaysList } = useCalendar({
    calendarMonthId: `${month}-01`,
    calendarFirstDayOfWeek: 'monday',
  });
  return (
    <Stack gap={0} style={{ minHeight: 6.5 * TOUCH_SIZE }}>
      <Row aria-hidden gap={0}>
        {weekDaysList.map((_, index) => (
          <Caption key={index} grows align="center">
            {formatShortWeekday(index + 1)}
          </Caption>
        ))}
      </Row>
      {weeksList.map((week, weekIndex) => (
        <Row key={weekIndex} gap={0}>
          {week.map(({ id, displayLabel, isDifferentMonth }) => (
            <Stack key={id} grows>
              {!isDifferentMonth && (
                <Touchable
                  role="radio"
                  aria-label={formatLongDay(id)}
                  aria-checked={id === selectedDate}
                  onPress={() => onSelect(id)}
                  style={{
                    minHeight: TOUCH_SIZE,
                    justifyContent: 'center',
                    borderRadius: RADIUS.chip,
                    backgroundColor: id === selectedDate ? colors.accent : undefined,
                  }}
                >
                  <Text align="center" tone={id === selectedDate ? 'onAccent' : 'text'}>
                    {displayLabel}
                  </Text>
                </Touchable>
              )}
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}
