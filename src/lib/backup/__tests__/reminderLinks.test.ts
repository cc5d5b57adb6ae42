import { getContentKey, relinkReminderExtras } from '../reminderLinks';

const CONTENT = { title: 'Call back', due: null, notes: null, completed: false };

function buildReminder(id: string, overrides = {}) {
  return { id, ...CONTENT, ...overrides };
}

function buildExtras(reminderId: string, content = CONTENT) {
  return { reminderId, content, priority: 'high', contactId: null, contactName: 'Maya' };
}

function relinkIds(extras, reminders, currentExtrasIds = []) {
  return relinkReminderExtras(extras, reminders, currentExtrasIds).map(
    ({ reminderId }) => reminderId,
  );
}

describe('relinkReminderExtras', () => {
  it('moves extras to the only reminder with their content', () => {
    expect(relinkIds([buildExtras('old')], [buildReminder('new')])).toEqual(['new']);
  });

  it('prefers the reminder with the same id to one with the same content', () => {
    const reminders = [buildReminder('old', { title: 'Renamed' }), buildReminder('new')];

    expect(relinkIds([buildExtras('old')], reminders)).toEqual(['old']);
  });

  it('does not link by title alone', () => {
    const reminders = [buildReminder('new', { due: '2026-06-12' })];

    expect(relinkIds([buildExtras('old')], reminders)).toEqual(['old']);
  });

  it('does not guess between two equal reminders', () => {
    expect(relinkIds([buildExtras('old')], [buildReminder('a'), buildReminder('b')])).toEqual([
      'old',
    ]);
  });

  it('does not guess between two equal extras', () => {
    expect(relinkIds([buildExtras('a'), buildExtras('b')], [buildReminder('new')])).toEqual([
      'a',
      'b',
    ]);
  });

  it('does not overwrite the extras of another reminder', () => {
    expect(relinkIds([buildExtras('old')], [buildReminder('new')], ['new'])).toEqual(['old']);
  });

  it('keeps the id of extras without content', () => {
    expect(relinkIds([buildExtras('old', null)], [buildReminder('new')])).toEqual(['old']);
  });
});

it('ignores the seconds and outer whitespace that the device drops', () => {
  expect(getContentKey({ ...CONTENT, title: 'Call back ', notes: '', due: 90_000 })).toBe(
    getContentKey({ ...CONTENT, due: 60_000 }),
  );
});
