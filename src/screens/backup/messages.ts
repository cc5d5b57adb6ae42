import { MAX_BACKUP_MEGABYTES } from '../../lib/backup/format';
import type { BackupProblem, FileProblem, RecordProblem } from '../../lib/backup/parseBackup';
import { type BackupRecords, COLLECTION_NAMES, type RecordCounts } from '../../lib/backup/records';
import type { Formatters } from '../../lib/locale/formatters';
import { COLLECTION_APPEARANCES } from './collections';

const FILE_PROBLEM_MESSAGES: Record<FileProblem['code'], string> = {
  tooLarge: `It’s larger than ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup.`,
  unreadable: 'It couldn’t be read. Check that it’s a Sennight backup and has been downloaded.',
  empty: 'It’s empty.',
  unknownFormat: 'It isn’t a Sennight backup. Look for a name that starts with “sennight-backup”.',
  malformedJson: 'The backup is cut short or damaged. It may not have been copied completely.',
  newerVersion: 'A newer version of Sennight made it. Update the app, then try again.',
  invalidStructure: 'The backup is damaged: a part of it is missing or unreadable.',
  checksumMismatch: 'The backup has been damaged or edited since it was made.',
};

const RECORD_PROBLEM_PHRASES: Record<RecordProblem['code'], string> = {
  invalidRecord: 'has a missing or impossible value',
  duplicateId: 'is in it twice',
  unknownVehicle: 'belongs to a vehicle that isn’t in it',
};

export function describeProblem(problem: BackupProblem): string {
  if (!('collectionName' in problem)) return FILE_PROBLEM_MESSAGES[problem.code];
  const recordName = `${COLLECTION_APPEARANCES[problem.collectionName].noun} ${problem.index + 1}`;
  return `The backup is damaged: ${recordName} ${RECORD_PROBLEM_PHRASES[problem.code]}.`;
}

/** Names the stored records that restoring `records` deletes. */
export function describeReplacement(
  records: BackupRecords,
  storedCounts: RecordCounts,
  { formatCount }: Formatters,
): string {
  const countsText = COLLECTION_NAMES.filter((name) => records[name] && storedCounts[name] > 0)
    .map((name) => formatCount(storedCounts[name], COLLECTION_APPEARANCES[name].noun))
    .join(', ');
  const replacedText = countsText ? `${countsText} and the settings` : 'the settings';
  return `The backup replaces ${replacedText} on this phone. This can’t be undone.`;
}
