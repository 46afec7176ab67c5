import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';

import { usePayroll } from '@/context/selectors';
import { prepareWhatIf } from '@/domain/comparison/whatIf';
import { type WhatIfChange, whatIfChangeSchema } from '@/domain/comparison/whatIfChange';
import { getFirstDate, getMonth, type IsoDate } from '@/domain/model/dates';

import { useSchemaForm } from '../form/useSchemaForm';
import { WhatIfFields } from './WhatIfFields';
import { WhatIfResults } from './WhatIfResults';

export function WhatIfForm({ date }: { date: IsoDate }) {
  const payroll = usePayroll();
  const isWorkedDay = payroll.getDayTime(date).workedMinutes > 0;
  const form = useSchemaForm(
    whatIfChangeSchema,
    { type: isWorkedDay ? 'swappedShift' : 'extraShift', date },
    'onChange',
  );

  useEffect(() => prepareWhatIf(payroll, getMonth(date)), [payroll, date]);

  /** A lasting change usually starts with a month, unless the user has picked a date. */
  function suggestDate(type: WhatIfChange['type']) {
    const monthStartDate = getFirstDate(getMonth(date));
    if (![date, monthStartDate].includes(form.getValues('date'))) return;
    form.setValue('date', type === 'extraShift' || type === 'swappedShift' ? date : monthStartDate);
  }

  return (
    <FormProvider {...form}>
      <WhatIfFields onSelectType={suggestDate} />
      <WhatIfResults />
    </FormProvider>
  );
}
