import { useLocale } from '@/locales/LocaleContext';
import { BarChart } from '@/ui/BarChart';

interface Props {
  title: string;
  /** One value for each month, from January. */
  values: number[];
  formatValue: (value: number) => string;
}

export function YearBarChart({ title, values, formatValue }: Props) {
  const { formatMonthName } = useLocale();
  const bars = values.map((value, index) => {
    const monthName = formatMonthName(index + 1);
    return {
      value,
      label: monthName.charAt(0),
      spokenLabel: `${monthName}: ${formatValue(value)}`,
    };
  });
  return <BarChart title={title} bars={bars} />;
}
