import { AppointmentChip } from '@/components/calendar/AppointmentChip';
import { Page } from '@/components/page/Page';
import type { ScreenProps } from '@/context/navigation';
import { useIsLocked, useProfile } from '@/context/selectors';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>) {
  const { t, formatCents } = useLocale();
  const { appointmentTemplates, expenseTemplates } = useProfile();
  const isLocked = useIsLocked();
  return (
    <Page title={t('templates.title')} helpTopic="appointments">
      <Notice message={t(isLocked ? 'trial.templatesLocked' : 'templates.intro')} />
      <Section title={t('day.appointments')}>
        {appointmentTemplates.map((template) => (
          <ListRow
            key={template.id}
            leading={<AppointmentChip isLarge appointment={{ ...template, title: 'Aa' }} />}
            title={template.title}
            onPress={() =>
              navigation.navigate('AppointmentTemplateEditor', { templateId: template.id })
            }
          />
        ))}
        <Button
          variant="outlined"
          icon="add"
          label={t('templates.appointment')}
          onPress={() => navigation.navigate('AppointmentTemplateEditor', {})}
        />
      </Section>
      <Section title={t('day.expenses')}>
        {expenseTemplates.map(({ id, category, amountCents }) => (
          <ListRow
            key={id}
            title={category}
            value={formatCents(amountCents)}
            onPress={() => navigation.navigate('ExpenseTemplateEditor', { templateId: id })}
          />
        ))}
        <Button
          variant="outlined"
          icon="add"
          label={t('templates.expense')}
          onPress={() => navigation.navigate('ExpenseTemplateEditor', {})}
        />
      </Section>
    </Page>
  );
}
