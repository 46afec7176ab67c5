import { Page } from '@/components/page/Page';
import { HistorySection } from '@/components/settings/HistorySection';
import type { ScreenProps } from '@/context/navigation';
import { useProfile } from '@/context/selectors';
import { formatDate } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { Disclosure } from '@/ui/Disclosure';
import { ListRow } from '@/ui/ListRow';

export function PaySettingsScreen({ navigation }: ScreenProps<'PaySettings'>) {
  const { t, formatCents, formatNumber, formatPercent } = useLocale();
  const profile = useProfile();
  const { employmentStartDate, employmentEndDate } = profile;
  const openProfileEditor = () => navigation.navigate('ProfileEditor', { profileId: profile.id });
  return (
    <Page title={t('settings.title')} helpTopic="history">
      <HistorySection
        title={t('settings.wage')}
        history={profile.payRates}
        editorRoute="PayRateEditor"
        addLabel={t(profile.payRates.length > 0 ? 'settings.addWage' : 'settings.enterWage')}
        describeEntry={({ type, amountCents }) => ({
          title: formatCents(amountCents),
          details: [t(`settings.payTypes.${type}`)],
        })}
      />
      <HistorySection
        title={t('settings.contract')}
        history={profile.contractTerms}
        editorRoute="ContractEditor"
        addLabel={t('settings.addContract')}
        describeEntry={({ weeklyTargetHours, state }) => ({
          title:
            weeklyTargetHours > 0
              ? t('settings.hoursPerWeek', { hours: formatNumber(weeklyTargetHours) })
              : t('settings.noFixedHours'),
          details: [t(`states.${state}`)],
        })}
      />
      <HistorySection
        title={t('settings.tax')}
        history={profile.taxTerms}
        editorRoute="TaxEditor"
        addLabel={t('settings.addTax')}
        describeEntry={(terms) => ({
          title: t('statement.taxClass', { taxClass: terms.taxClass }),
          details: [
            t(`settings.employmentKinds.${terms.employmentKind}`),
            terms.hasChurchTax && t('settings.hasChurchTax'),
            terms.hasHealthInsurance &&
              t('settings.extraRate', { percent: formatPercent(terms.healthExtraPercent) }),
          ],
        })}
      />
      <Disclosure label={t('common.moreOptions')}>
        <ListRow
          title={t('settings.taxYear')}
          subtitle={profile.taxYear?.toString() ?? t('settings.automaticTaxYear')}
          onPress={openProfileEditor}
        />
        <ListRow
          title={t('settings.employmentDates')}
          subtitle={`${employmentStartDate ? formatDate(employmentStartDate) : t('common.fromBeginning')} – ${employmentEndDate ? formatDate(employmentEndDate) : t('common.openEnded')}`}
          onPress={openProfileEditor}
        />
      </Disclosure>
    </Page>
  );
}
