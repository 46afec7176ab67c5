import { z } from 'zod';

import { type Settings, settingsSchema } from '@/domain/model/appState';
import type { IsoDate } from '@/domain/model/dates';
import { DocumentError, parseDocument, serializeDocument } from '@/domain/model/document';
import { dateSchema, hasUniqueItems } from '@/domain/model/fields';
import type { Profile } from '@/domain/model/profile';
import { parseProfile } from '@/domain/model/profileValidation';
import { parseOrThrow, ValidationError } from '@/domain/model/validation';

export const MAX_BACKUP_BYTES = 25_000_000;

export interface Backup {
  exportDate: IsoDate;
  settings: Settings;
  profiles: Profile[];
}

const backupSchema = z.object({
  exportDate: dateSchema,
  settings: settingsSchema,
  profiles: z.array(z.unknown()).min(1),
});

export function serializeBackup(backup: Backup): string {
  return serializeDocument({ ...backup });
}

function parseProfileAt(value: unknown, index: number): Profile {
  try {
    return parseProfile(value);
  } catch (error) {
    if (error instanceof ValidationError)
      throw new ValidationError(error.code, ['profiles', index, ...error.path]);
    throw error;
  }
}

/** Validates the whole file. Throws a `DocumentError`, or a `ValidationError` with the record's path. */
export function parseBackup(text: string): Backup {
  if (text.length > MAX_BACKUP_BYTES) throw new DocumentError('tooLarge');
  const backup = parseOrThrow(backupSchema, parseDocument(text));
  const profiles = backup.profiles.map(parseProfileAt);
  if (!hasUniqueItems(profiles.map(({ id }) => id)))
    throw new ValidationError('duplicateId', ['profiles']);
  return { ...backup, profiles };
}
