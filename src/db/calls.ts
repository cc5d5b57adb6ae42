// SCAFFOLD
import type { CallEntry } from '../lib/calls/types';
import type { Orm } from './database';

export async function insertCalls(_orm: Orm, _entries: CallEntry[]): Promise<void> {}
