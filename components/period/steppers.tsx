import { addMonths, getYear, type IsoMonth, isSupportedYear } from '@/domain/model/dates';
import { useLocale } from '@/locales/LocaleContext';
import { Stepper } from '@/ui/Stepper';

export function MonthStepper({
  month,
  onChange,
}: {
  month: IsoMonth;
  onChange: (month: IsoMonth) => void;
}) {
  const { t, formatMonth } = useLocale();
  return (
    <Stepper
      title={formatMonth(month)}
      previousLabel={t('common.previousMonth')}
      nextLabel={t('common.nextMonth')}
      canStep={(direction) => isSupportedYear(getYear(addMonths(month, direction)))}
      onStep={(direction) => onChange(addMonths(month, direction))}
    />
  );
}

export function YearStepper({
  year,
  onChange,
}: {
  year: number;
  onChange: (year: number) => void;
}) {
  const { t } = useLocale();
  return (
    <Stepper
      title={String(year)}
      previousLabel={t('common.previousYear')}
      nextLabel={t('common.nextYear')}
      canStep={(direction) => isSupportedYear(year + direction)}
      onStep={(direction) => onChange(year + direction)}
    />
  );
}
