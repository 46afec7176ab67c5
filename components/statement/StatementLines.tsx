import { memo } from 'react';

import type { Line } from '@/domain/earnings/line';
import type { Statement } from '@/domain/statement/statement';
import { useLocale } from '@/locales/LocaleContext';
import { Card, Divider } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { ValueRow } from '@/ui/ValueRow';

import { LineRow } from './LineRow';

interface Props {
  statement: Statement;
  onSelectLine: (line: Line) => void;
}

/** The statement in the order of a slip. */
export const StatementLines = memo(function StatementLines({ statement, onSelectLine }: Props) {
  const { t, formatCents, formatSignedCents } = useLocale();
  const renderLines = (lines: Line[], isDeduction = false) => (
    <>
      {lines.map((line, index) => (
        <LineRow
          key={index}
          line={line}
          isDeduction={isDeduction}
          onPress={() => onSelectLine(line)}
        />
      ))}
      {lines.length > 0 && <Divider />}
    </>
  );
  return (
    <>
      <Section title={t('statement.pay')}>
        <Card gap={0}>
          {renderLines(statement.payLines)}
          <ValueRow
            isTotal
            label={t('statement.totalGross')}
            value={formatCents(statement.totalGrossCents)}
          />
          <ValueRow
            label={t('statement.taxFreePart')}
            value={formatCents(statement.taxFreeCents)}
          />
          {statement.pensionEffectCents !== 0 && (
            <ValueRow
              label={t('statement.pensionEffect')}
              value={formatSignedCents(statement.pensionEffectCents)}
            />
          )}
          <ValueRow
            label={t('statement.taxableGross')}
            value={formatCents(statement.taxableGrossCents)}
          />
          {statement.contributionLines.length > 0 && (
            <ValueRow
              label={t('statement.contributoryGross')}
              value={formatCents(statement.contributoryGrossCents)}
            />
          )}
        </Card>
      </Section>
      <Section title={t('statement.deductions')}>
        <Card gap={0}>
          {renderLines(statement.taxLines, true)}
          {renderLines(statement.contributionLines, true)}
          <ValueRow
            isTotal
            label={t('statement.net')}
            detail={t(`statement.employmentTypes.${statement.employmentType}`)}
            value={formatCents(statement.netCents)}
          />
        </Card>
      </Section>
      <Section title={t('statement.afterNet')}>
        <Card gap={0}>
          {renderLines(statement.afterNetLines)}
          <ValueRow
            isTotal
            label={t('statement.payout')}
            value={formatCents(statement.payoutCents)}
          />
        </Card>
      </Section>
    </>
  );
});
