import { usePayroll } from '@/context/selectors';
import { listSlipRules } from '@/domain/comparison/slipDifferences';
import { CONTRIBUTION_KINDS, TAX_KINDS } from '@/domain/earnings/line';
import { omitKey } from '@/domain/model/collections';
import type { IsoMonth } from '@/domain/model/dates';
import { slipSchema } from '@/domain/model/records';
import { useLocale } from '@/locales/LocaleContext';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { FormPage } from '../form/FormPage';
import { MoreOptions } from '../form/MoreOptions';
import { AmountField, DurationField } from '../form/typedFields';
import { useSchemaForm } from '../form/useSchemaForm';
import { useProfileEdits } from '../page/useProfileEdits';
import { PayGate } from '../trial/PayGate';
import { SlipResult } from './SlipResult';

const OPTIONAL_AMOUNTS = [
  'taxableGross',
  'contributoryGross',
  ...TAX_KINDS,
  ...CONTRIBUTION_KINDS,
  'payout',
] as const;

export function SlipForm({ month }: { month: IsoMonth }) {
  const { t, formatMonth } = useLocale();
  const payroll = usePayroll();
  const { editProfile, tryEditProfile } = useProfileEdits();
  const { slips } = payroll.profile;
  const stored = slips[month];
  const form = useSchemaForm(slipSchema, { allowanceCents: {}, ...stored });
  return (
    <FormPage
      form={form}
      title={t('slip.title')}
      helpTopic="slipCheck"
      onSave={(slip) => editProfile(() => ({ slips: { ...slips, [month]: slip } }))}
      onDelete={
        stored &&
        (() => tryEditProfile(() => ({ slips: omitKey(slips, month) }), t('common.entryDeleted')))
      }
    >
      <Text>{t('slip.question', { month: formatMonth(month) })}</Text>
      <Row align="flex-start">
        <AmountField grows name="totalGrossCents" label={t('slip.fields.totalGrossCents')} />
        <AmountField grows name="netCents" label={t('slip.fields.netCents')} />
      </Row>
      <MoreOptions label={t('slip.moreFigures')} outsideFields={['totalGrossCents', 'netCents']}>
        <DurationField name="workedMinutes" label={t('slip.fields.workedMinutes')} />
        {listSlipRules(payroll, month).map(({ id, name }) => (
          <AmountField key={id} name={`allowanceCents.${id}`} label={name} />
        ))}
        {OPTIONAL_AMOUNTS.map((figure) => (
          <AmountField
            key={figure}
            isSigned={figure === 'payout'}
            name={`${figure}Cents`}
            label={t(`slip.fields.${figure}Cents`)}
          />
        ))}
      </MoreOptions>
      <PayGate>
        <SlipResult month={month} />
      </PayGate>
    </FormPage>
  );
}
