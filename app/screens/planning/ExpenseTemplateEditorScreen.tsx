import { RecordForm } from '@/components/form/RecordForm';
import { ExpenseFields, NEW_EXPENSE } from '@/components/templates/itemFields';
import { useServices } from '@/context/AppContext';
import type { ScreenProps } from '@/context/navigation';
import { useProfile } from '@/context/selectors';
import { findById } from '@/domain/model/collections';
import { expenseTemplateSchema } from '@/domain/model/records';
import { useLocale } from '@/locales/LocaleContext';

export function ExpenseTemplateEditorScreen({ route }: ScreenProps<'ExpenseTemplateEditor'>) {
  const { t } = useLocale();
  const { createId } = useServices();
  const records = useProfile().expenseTemplates;
  return (
    <RecordForm
      title={t('templates.expense')}
      schema={expenseTemplateSchema}
      records={records}
      initialValues={
        findById(records, route.params.templateId) ?? { ...NEW_EXPENSE, id: createId() }
      }
      toProfileFields={(expenseTemplates) => ({ expenseTemplates })}
    >
      <ExpenseFields />
    </RecordForm>
  );
}
