import type { Line } from '@/domain/earnings/line';
import { describeLine, getLineTitle } from '@/locales/descriptions/lines';
import { useLocale } from '@/locales/LocaleContext';
import { ValueRow } from '@/ui/ValueRow';

interface Props {
  line: Line;
  /** Taxes and contributions are positive amounts that a slip prints as negative. */
  isDeduction?: boolean;
  onPress?: () => void;
}

export function LineRow({ line, isDeduction, onPress }: Props) {
  const locale = useLocale();
  return (
    <ValueRow
      label={getLineTitle(locale, line)}
      detail={describeLine(locale, line)}
      value={locale.formatCents(isDeduction ? -line.amountCents : line.amountCents)}
      onPress={onPress}
    />
  );
}
