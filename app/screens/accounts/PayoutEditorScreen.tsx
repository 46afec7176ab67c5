import { DateField } from '@/components/form/DateField';
import { RecordForm } from '@/components/form/RecordForm';
import { DurationField } from '@/components/form/typedFields';
import { useFieldValue } from '@/components/form/useField';
import { useServices } from '@/context/AppContext';
import type { ScreenProps } from '@/context/navigation';
import { usePayroll, useToday } from '@/context/selectors';
import { getPayableMinutes } from '@/domain/accounts/balance';
import { findById } from '@/domain/model/collections';
import { dateSchema } from '@/domain/model/fields';
import { type TimePayout, timePayoutSchema } from '@/domain/model/records';
import { ValidationError } from '@/domain/model/validation';
import { formatDuration } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';

function PayoutMinutesField({ payoutId = '' }: { payoutId?: string }) {
  const { t } = useLocale();
  const payroll = usePayroll();
  const date = dateSchema.safeParse(useFieldValue('date')).data;
  const hint =
    date &&
    t('accounts.payable', {
      duration: formatDuration(getPayableMinutes(payroll, { id: payoutId, date })),
    });
  return <DurationField name="minutes" label={t('calendar.hours')} hint={hint} />;
}

export function PayoutEditorScreen({ route }: ScreenProps<'PayoutEditor'>) {
  const { t } = useLocale();
  const { createId } = useServices();
  const payroll = usePayroll();
  const today = useToday();
  const records = payroll.profile.timePayouts;

  function validatePayout(payout: TimePayout) {
    if (payout.minutes > getPayableMinutes(payroll, payout))
      throw new ValidationError('payoutExceedsBalance');
  }

  return (
    <RecordForm
      title={t('accounts.payout')}
      helpTopic="overtimeAccount"
      schema={timePayoutSchema}
      records={records}
      initialValues={findById(records, route.params.payoutId) ?? { id: createId(), date: today }}
      toProfileFields={(timePayouts) => ({ timePayouts })}
      validateRecord={validatePayout}
      findErrorField={({ code }) => (code === 'payoutExceedsBalance' ? 'minutes' : undefined)}
    >
      <PayoutMinutesField {...route.params} />
      <DateField name="date" label={t('common.date')} hint={t('accounts.payoutDateHint')} />
    </RecordForm>
  );
}
