import * as z from 'zod/v3';
import { calculateChecksum } from './checksum';
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION, backupSchema } from './format';
import { type BackupRecords, COLLECTION_NAMES, type CollectionName } from './records';

/** `format` is the first property, so even a truncated backup has it within this many characters. */
const HEADER_LENGTH = 100;

export type RecordProblem = {
  code: 'invalidRecord' | 'duplicateId' | 'unknownVehicle';
  collectionName: CollectionName;
  index: number;
};

export type FileProblem = {
  code:
    | 'tooLarge'
    | 'unreadable'
    | 'empty'
    | 'unknownFormat'
    | 'malformedJson'
    | 'newerVersion'
    | 'invalidStructure'
    | 'checksumMismatch';
};

export type BackupProblem = FileProblem | RecordProblem;

export type ParseResult = { backup: Backup } | { problem: BackupProblem };

const envelopeSchema = z.object({ format: z.literal(BACKUP_FORMAT) }).passthrough();
const versionSchema = z.number().int().positive();

/** Returns undefined if `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function toSchemaProblem({ issues }: z.ZodError): BackupProblem {
  const [, key, index] = issues[0]?.path ?? [];
  const collectionName = COLLECTION_NAMES.find((name) => name === key);
  return collectionName && typeof index === 'number'
    ? { code: 'invalidRecord', collectionName, index }
    : { code: 'invalidStructure' };
}

/** Returns the first record that violates a primary key or a foreign key. */
function findKeyProblem(records: BackupRecords): RecordProblem | null {
  const vehicleIds = new Set(records.vehicles.map(({ id }) => id));
  for (const collectionName of COLLECTION_NAMES) {
    const seenIds = new Set<string>();
    for (const [index, record] of (records[collectionName] ?? []).entries()) {
      if (seenIds.has(record.id)) return { code: 'duplicateId', collectionName, index };
      if ('vehicleId' in record && !vehicleIds.has(record.vehicleId)) {
        return { code: 'unknownVehicle', collectionName, index };
      }
      seenIds.add(record.id);
    }
  }
  return null;
}

function parseEnvelope(envelope: z.infer<typeof envelopeSchema>): ParseResult {
  const version = versionSchema.safeParse(envelope.version).data;
  if (version === undefined) return { problem: { code: 'invalidStructure' } };
  if (version > BACKUP_VERSION) return { problem: { code: 'newerVersion' } };

  const { data: backup, error } = backupSchema.safeParse(envelope.data);
  if (error) return { problem: toSchemaProblem(error) };
  const keyProblem = findKeyProblem(backup.records);
  if (keyProblem) return { problem: keyProblem };

  // The checksum is last because it cannot say where the damage is.
  const isIntact = envelope.checksum === calculateChecksum(JSON.stringify(envelope.data));
  return isIntact ? { backup } : { problem: { code: 'checksumMismatch' } };
}

/** Validates the whole of `fileText` and returns its backup or its first problem. */
export function parseBackup(fileText: string): ParseResult {
  // `trim` also removes a byte order mark, which `JSON.parse` rejects.
  const text = fileText.trim();
  if (text === '') return { problem: { code: 'empty' } };

  const json = parseJson(text);
  if (json === undefined && text.slice(0, HEADER_LENGTH).includes(BACKUP_FORMAT)) {
    return { problem: { code: 'malformedJson' } };
  }
  const envelope = envelopeSchema.safeParse(json).data;
  return envelope ? parseEnvelope(envelope) : { problem: { code: 'unknownFormat' } };
}
