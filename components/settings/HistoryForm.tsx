import type { ReactNode } from 'react';
import type { Path, UseFormReturn } from 'react-hook-form';

import { useCurrentMonth, useProfile } from '@/context/selectors';
import { replaceContractTerms } from '@/domain/edits/termEdits';
import { removeAt } from '@/domain/model/collections';
import { addMonths, getFirstDate } from '@/domain/model/dates';
import type { Dated } from '@/domain/model/history';
import type { Profile } from '@/domain/model/profile';
import { ValidationError } from '@/domain/model/validation';
import { useLocale } from '@/locales/LocaleContext';
import { Caption } from '@/ui/Text';

import { DateField } from '../form/DateField';
import { FormPage } from '../form/FormPage';
import { useProfileEdits } from '../page/useProfileEdits';

/** Returns the entry at `index`, or the latest one as the draft of a change from next month. */
export function useHistoryEntry<Entry extends Dated>(
  history: readonly Entry[],
  index: number | undefined,
): Entry | undefined {
  const validFrom = getFirstDate(addMonths(useCurrentMonth(), 1));
  const latest = history.at(-1);
  return index === undefined ? latest && { ...latest, validFrom } : history[index];
}

interface Props<Entry extends Dated> {
  historyName: 'payRates' | 'contractTerms' | 'taxTerms';
  /** The corrected entry. Undefined adds one. */
  index: number | undefined;
  form: UseFormReturn<Entry>;
  title: string;
  saveEntry: (profile: Profile, entry: Entry) => Partial<Profile>;
  children: ReactNode;
}

/** Adds an entry to a dated history, or corrects or deletes one. */
export function HistoryForm<Entry extends Dated>({
  historyName,
  index,
  form,
  title,
  saveEntry,
  children,
}: Props<Entry>) {
  const { t } = useLocale();
  const history = useProfile()[historyName];
  const { editProfile, tryEditProfile } = useProfileEdits();
  const isFirst = index === 0 || history.length === 0;
  // The first terms cover all earlier days. Only the first wage can have a start or be deleted.
  const isFixed = isFirst && historyName !== 'payRates';

  function saveForm(entry: Entry) {
    if (!isFirst && !entry.validFrom) throw new ValidationError('required', ['validFrom']);
    editProfile((profile) => saveEntry(profile, entry));
  }

  function deleteEntry(deletedIndex: number) {
    return tryEditProfile(
      (profile) =>
        historyName === 'contractTerms'
          ? replaceContractTerms(profile, removeAt(profile.contractTerms, deletedIndex))
          : { [historyName]: removeAt<Dated>(history, deletedIndex) },
      t('common.entryDeleted'),
    );
  }

  return (
    <FormPage
      form={form}
      title={title}
      helpTopic="history"
      onSave={saveForm}
      onDelete={index === undefined || isFixed ? undefined : () => deleteEntry(index)}
      findErrorField={({ path }) =>
        path.at(-1) === 'validFrom' && !isFixed ? ('validFrom' as Path<Entry>) : undefined
      }
    >
      {index !== undefined && <Caption>{t('settings.correctionHint')}</Caption>}
      {!isFirst && <DateField name="validFrom" label={t('common.validFrom')} helpTopic="history" />}
      {children}
      {isFirst && !isFixed && (
        <DateField
          name="validFrom"
          label={t('common.validFrom')}
          placeholder={t('common.fromBeginning')}
          helpTopic="history"
        />
      )}
    </FormPage>
  );
}
