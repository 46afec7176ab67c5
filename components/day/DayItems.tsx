import { useProfile } from '@/context/selectors';
import { type Appointment, appointmentSchema, expenseSchema } from '@/domain/model/day';
import { useLocale } from '@/locales/LocaleContext';

import { AppointmentChip } from '../calendar/AppointmentChip';
import { useFieldValue } from '../form/useField';
import {
  AppointmentFields,
  ExpenseFields,
  NEW_APPOINTMENT,
  NEW_EXPENSE,
} from '../templates/itemFields';
import { DayItemSection } from './DayItemSection';

function AppointmentPreview({ name }: { name: string }) {
  const appointment = useFieldValue<Appointment>(name);
  return appointment && <AppointmentChip isLarge appointment={{ ...appointment, title: 'Aa' }} />;
}

export function DayItems() {
  const { formatCents } = useLocale();
  const profile = useProfile();
  return (
    <>
      <DayItemSection
        name="appointments"
        schema={appointmentSchema}
        newItem={NEW_APPOINTMENT}
        templates={profile.appointmentTemplates}
        getTemplateLabel={({ title }) => title}
        toProfileFields={(appointmentTemplates) => ({ appointmentTemplates })}
        renderFields={(prefix) => <AppointmentFields prefix={prefix} />}
        renderPreview={(name) => <AppointmentPreview name={name} />}
      />
      <DayItemSection
        name="expenses"
        schema={expenseSchema}
        newItem={NEW_EXPENSE}
        templates={profile.expenseTemplates}
        getTemplateLabel={({ category, amountCents }) => `${category} ${formatCents(amountCents)}`}
        toProfileFields={(expenseTemplates) => ({ expenseTemplates })}
        renderFields={(prefix) => <ExpenseFields prefix={prefix} />}
      />
    </>
  );
}
