import { RecordForm } from '@/components/form/RecordForm';
import { AppointmentFields, NEW_APPOINTMENT } from '@/components/templates/itemFields';
import { useServices } from '@/context/AppContext';
import type { ScreenProps } from '@/context/navigation';
import { useProfile } from '@/context/selectors';
import { findById } from '@/domain/model/collections';
import { appointmentTemplateSchema } from '@/domain/model/records';
import { useLocale } from '@/locales/LocaleContext';

export function AppointmentTemplateEditorScreen({
  route,
}: ScreenProps<'AppointmentTemplateEditor'>) {
  const { t } = useLocale();
  const { createId } = useServices();
  const records = useProfile().appointmentTemplates;
  return (
    <RecordForm
      title={t('templates.appointment')}
      schema={appointmentTemplateSchema}
      records={records}
      initialValues={
        findById(records, route.params.templateId) ?? { ...NEW_APPOINTMENT, id: createId() }
      }
      toProfileFields={(appointmentTemplates) => ({ appointmentTemplates })}
    >
      <AppointmentFields />
    </RecordForm>
  );
}
