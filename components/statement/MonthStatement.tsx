import { useState } from 'react';

import { useAppNavigation } from '@/context/navigation';
import { usePayroll } from '@/context/selectors';
import type { Line } from '@/domain/earnings/line';
import type { IsoMonth } from '@/domain/model/dates';
import { useLocale } from '@/locales/LocaleContext';
import { ListRow } from '@/ui/ListRow';

import { LineExplanation } from './LineExplanation';
import { PayoutCard } from './PayoutCard';
import { StatementHours } from './StatementHours';
import { StatementLines } from './StatementLines';
import { StatementNotices } from './StatementNotices';

export function MonthStatement({ month }: { month: IsoMonth }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const statement = usePayroll().getStatement(month);
  const [explainedLine, setExplainedLine] = useState<Line>();
  return (
    <>
      <PayoutCard statement={statement} />
      <StatementNotices month={month} />
      <StatementHours month={month} />
      <StatementLines statement={statement} onSelectLine={setExplainedLine} />
      <ListRow
        icon="edit_note"
        title={t('monthInputs.title')}
        subtitle={t('monthInputs.summary')}
        onPress={() => navigation.navigate('MonthInputs', { month })}
      />
      {explainedLine && (
        <LineExplanation line={explainedLine} onClose={() => setExplainedLine(undefined)} />
      )}
    </>
  );
}
