import { useMemo } from 'react';

import { usePayroll } from '@/context/selectors';
import { diagnoseSlip, type SlipVerdict } from '@/domain/comparison/slipDiagnosis';
import type { IsoMonth } from '@/domain/model/dates';
import { slipSchema } from '@/domain/model/records';
import { renderSlipCheckPage } from '@/formats/slipCheckPage';
import { describeVerdict, formatSlipDifference } from '@/locales/descriptions/slip';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Notice, type NoticeKind } from '@/ui/Notice';
import { Section } from '@/ui/Section';
import { Caption } from '@/ui/Text';
import { ValueRow } from '@/ui/ValueRow';

import { useValidValues } from '../form/useSchemaForm';
import { useSharing } from '../reports/useSharing';

function getNoticeKind(verdict: SlipVerdict): NoticeKind {
  if (verdict.type === 'incomplete') return 'info';
  return verdict.type === 'match' || verdict.causes[0]?.type === 'rounding' ? 'success' : 'warning';
}

export function SlipResult({ month }: { month: IsoMonth }) {
  const locale = useLocale();
  const { t, formatCents } = locale;
  const payroll = usePayroll();
  const { sharePdf } = useSharing();
  const slip = useValidValues(slipSchema);
  const diagnosis = useMemo(
    () => slip && diagnoseSlip(payroll, month, slip),
    [payroll, month, slip],
  );
  if (!diagnosis) return <Notice message={t('slip.intro')} />;

  const { taxableGrossCents, contributoryGrossCents } = payroll.getStatement(month);
  return (
    <Section title={t('slip.differences')}>
      <Notice
        kind={getNoticeKind(diagnosis.verdict)}
        message={describeVerdict(locale, payroll.profile, diagnosis)}
      />
      <Card gap={0}>
        {diagnosis.differences.map((figure, index) => {
          const { label, difference, ...values } = formatSlipDifference(locale, figure);
          return (
            <ValueRow
              key={index}
              isTotal
              label={label}
              detail={t('slip.bothValues', values)}
              value={difference}
              tone={figure.difference === 0 ? 'text' : 'negative'}
            />
          );
        })}
      </Card>
      <Caption>
        {t('slip.grossParts', {
          taxable: formatCents(taxableGrossCents),
          contributory: formatCents(contributoryGrossCents),
        })}
      </Caption>
      <Button
        variant="outlined"
        icon="picture_as_pdf"
        label={t('slip.share')}
        onPress={() => sharePdf(renderSlipCheckPage(locale, payroll, month, diagnosis))}
      />
    </Section>
  );
}
