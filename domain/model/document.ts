/** Stored rows and backups are JSON documents with a `formatVersion`. Both are read through here. */
import { z } from 'zod';

import { ValidationError } from './validation';

const APP_MARKER = 'schichtwert';
const FORMAT_VERSION = 1;

type DocumentFault = 'notJson' | 'foreign' | 'newerVersion' | 'tooLarge';

export class DocumentError extends Error {
  readonly fault: DocumentFault;

  constructor(fault: DocumentFault) {
    super(`The document cannot be read, fault: ${fault}`);
    this.name = 'DocumentError';
    this.fault = fault;
  }
}

const envelopeSchema = z.looseObject({ app: z.literal(APP_MARKER), formatVersion: z.int().min(1) });

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new DocumentError('notJson');
  }
}

/**
 * Returns the fields of a document in the current format. Version 1 is the only format; the
 * migration from it belongs here when `FORMAT_VERSION` rises.
 */
export function parseDocument(text: string): Record<string, unknown> {
  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) throw new DocumentError('foreign');
  if (envelope.data.formatVersion > FORMAT_VERSION) throw new DocumentError('newerVersion');
  return envelope.data;
}

export function serializeDocument(fields: Record<string, unknown>): string {
  return JSON.stringify({ app: APP_MARKER, formatVersion: FORMAT_VERSION, ...fields });
}

/** Android cannot read a storage row above about 2 MB. */
const MAX_ROW_BYTES = 1_900_000;
/** UTF-8 needs at most this many bytes for one UTF-16 code unit. */
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Serializes a document for one storage row, or throws a `ValidationError` when it does not fit. */
export function serializeRow(fields: Record<string, unknown>): string {
  const text = serializeDocument(fields);
  const canExceedLimit = text.length * MAX_BYTES_PER_CODE_UNIT > MAX_ROW_BYTES;
  if (canExceedLimit && new TextEncoder().encode(text).length > MAX_ROW_BYTES)
    throw new ValidationError('profileTooLarge');
  return text;
}
