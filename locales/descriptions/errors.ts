import { DocumentError } from '@/domain/model/document';
import { dateSchema } from '@/domain/model/fields';
import { profileSchema } from '@/domain/model/profile';
import { type FieldPath, ValidationError } from '@/domain/model/validation';

import { formatDate } from '../formatting';
import type { Locale } from '../locale';

/** Describes why an edit was refused, with the day it concerns. */
export function describeValidationError({ t }: Locale, { code, date }: ValidationError): string {
  return date ? `${formatDate(date)}: ${t(`errors.${code}`)}` : t(`errors.${code}`);
}

/** Names the record at a path such as `profiles.0.days.2027-02-03.status`. */
function describeRecord({ t }: Locale, path: FieldPath): string {
  const [root, profileIndex, listName, key] = path;
  if (root !== 'profiles' || typeof profileIndex !== 'number')
    return `${t('backup.records.file')}, ${path.join('.')}`;
  const profile = t('backup.records.profile', { number: profileIndex + 1 });
  if (listName === 'days' && key !== undefined) {
    const date = dateSchema.safeParse(key);
    const day = date.success
      ? t('backup.records.day', { date: formatDate(date.data) })
      : t('backup.records.dayWithoutDate', { key: String(key).slice(0, 20) });
    return `${profile}, ${day}`;
  }
  const list = profileSchema
    .keyof()
    .extract(['rules', 'shiftTypes', 'payRates'])
    .safeParse(listName);
  if (list.success && typeof key === 'number')
    return `${profile}, ${t(`backup.records.${list.data}`, { number: key + 1 })}`;
  return listName ? `${profile}, ${path.slice(2).join('.')}` : profile;
}

export function describeBackupError(locale: Locale, error: unknown): string {
  const { t } = locale;
  if (error instanceof DocumentError) return t(`backup.faults.${error.fault}`);
  if (!(error instanceof ValidationError)) return t('backup.faults.unreadable');
  return t('backup.faults.damaged', {
    record: describeRecord(locale, error.path),
    reason: t(`errors.${error.code}`),
  });
}
