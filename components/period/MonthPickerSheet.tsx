import { useState } from 'react';

import { createMonth, getYear, type IsoMonth, MONTH_NUMBERS } from '@/domain/model/dates';
import { useLocale } from '@/locales/LocaleContext';
import { Chip, ChipRow } from '@/ui/Chip';
import { Sheet } from '@/ui/Sheet';
import { Stack } from '@/ui/Stack';

import { YearStepper } from './steppers';

interface Props {
  month: IsoMonth;
  onSelect: (month: IsoMonth) => void;
  onClose: () => void;
}

export function MonthPickerSheet({ month, onSelect, onClose }: Props) {
  const { t, formatMonthName } = useLocale();
  const [year, setYear] = useState(getYear(month));
  return (
    <Sheet title={t('calendar.pickMonth')} onClose={onClose}>
      <YearStepper year={year} onChange={setYear} />
      <ChipRow>
        {MONTH_NUMBERS.map((monthNumber) => (
          <Stack key={monthNumber} style={{ flexGrow: 1, flexBasis: '30%' }}>
            <Chip
              role="radio"
              label={formatMonthName(monthNumber)}
              isSelected={createMonth(year, monthNumber) === month}
              onPress={() => {
                onSelect(createMonth(year, monthNumber));
                onClose();
              }}
            />
          </Stack>
        ))}
      </ChipRow>
    </Sheet>
  );
}
