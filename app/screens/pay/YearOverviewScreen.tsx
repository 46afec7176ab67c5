import { Page } from '@/components/page/Page';
import { YearStepper } from '@/components/period/steppers';
import { YearStatements } from '@/components/statement/YearStatements';
import { PayGate } from '@/components/trial/PayGate';
import type { ScreenProps } from '@/context/navigation';
import { useLocale } from '@/locales/LocaleContext';

export function YearOverviewScreen({ route, navigation }: ScreenProps<'YearOverview'>) {
  const { year } = route.params;
  const { t } = useLocale();
  return (
    <Page title={t('statement.year')} helpTopic="calculation">
      <YearStepper year={year} onChange={(selected) => navigation.setParams({ year: selected })} />
      <PayGate>
        <YearStatements year={year} />
      </PayGate>
    </Page>
  );
}
