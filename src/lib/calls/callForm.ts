import * as z from 'zod/v3';
import { MINUTES_PER_DAY } from '../dates/calendarDate';
import { parseNumber } from '../locale/parseNumber';
import type { Region } from '../locale/region';
import { trimToNull } from '../text';
import { classifyPhoneNumber, formatPhoneNumber } from './phoneNumbers';
import { CALL_DIRECTIONS, type CallDraft } from './types';

const MAX_CALL_MINUTES = MINUTES_PER_DAY;

export type CallErrorCode =
  'contactMissing' | 'numberInvalid' | 'minutesInvalid' | 'minutesTooHigh';

const callFormSchema = z.object({
  contact: z.object({ contactId: z.string().nullable(), name: z.string() }).nullable(),
  number: z.string(),
  direction: z.enum(CALL_DIRECTIONS),
  at: z.number(),
  minutes: z.string(),
  notes: z.string(),
});

export type CallFormValues = z.infer<typeof callFormSchema>;

/** A name that only repeats the number is left blank, so that it follows an edit of the number. */
export function toCallFormValues(
  draft: Partial<CallDraft> & Pick<CallDraft, 'at'>,
  { regionCode }: Region,
): CallFormValues {
  const { contactId = null, name } = draft;
  const number = draft.number ?? '';
  return {
    contact: name && name !== formatPhoneNumber(number, regionCode) ? { contactId, name } : null,
    number,
    direction: draft.direction ?? 'outgoing',
    at: draft.at,
    minutes: draft.durationMin ? String(draft.durationMin) : '',
    notes: draft.notes ?? '',
  };
}

/** Returns 0 for a missed call or a blank field, and null if the text is not a whole number. */
function parseMinutes({ direction, minutes }: CallFormValues, region: Region): number | null {
  if (direction === 'missed' || minutes.trim() === '') return 0;
  const value = parseNumber(minutes, region);
  return Number.isInteger(value) ? value : null;
}

/** A call without a name is saved under its number. `messages` words each error code. */
export function createCallSchema(
  region: Region,
  messages: Record<CallErrorCode, string>,
): z.ZodType<CallDraft, z.ZodTypeDef, CallFormValues> {
  return callFormSchema.transform((values, context) => {
    function addError(field: keyof CallFormValues, errorCode: CallErrorCode): void {
      context.addIssue({ code: 'custom', path: [field], message: messages[errorCode] });
    }

    const { contact, direction, at } = values;
    const number = trimToNull(values.number);
    const name =
      trimToNull(contact?.name) ?? (number && formatPhoneNumber(number, region.regionCode));
    const durationMin = parseMinutes(values, region);

    if (name === null) addError('contact', 'contactMissing');
    if (number && classifyPhoneNumber(number, region.regionCode) === 'noDigits') {
      addError('number', 'numberInvalid');
    }
    if (durationMin === null) addError('minutes', 'minutesInvalid');
    else if (durationMin > MAX_CALL_MINUTES) addError('minutes', 'minutesTooHigh');
    if (name === null || durationMin === null) return z.NEVER;

    const contactId = contact?.contactId ?? null;
    return { contactId, name, number, direction, at, durationMin, notes: trimToNull(values.notes) };
  });
}
