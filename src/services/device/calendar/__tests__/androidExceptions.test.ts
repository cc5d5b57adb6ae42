import { buildHourTiming } from '../../../../../test/builders/series';
import { NotOrganizerError } from '../../../../lib/series/errors';
import { buildReference, MOVE_TO_17, setUpSeries } from './androidSupport';

describe('a series with an exception', () => {
  async function setUpException(changes: object = MOVE_TO_17) {
    const android = setUpSeries();
    return {
      ...android,
      exception: await android.service.updateEvent(buildReference(16), changes, 'this'),
    };
  }

  it.each([2, 9])('renames it and keeps its day when renamed from day %s', async (day) => {
    const { service, listDays } = await setUpException();

    await service.updateEvent(buildReference(day), { title: 'Review' }, 'future');

    expect((await listDays('Review')).slice(-3)).toEqual([9, 17, 23]);
  });

  it('moves it with the series if only its content differs', async () => {
    const { service, listDays } = await setUpException({ title: 'Review' });

    await service.updateEvent(
      buildReference(9),
      { timing: buildHourTiming('2026-03-10T09:00Z') },
      'future',
    );

    expect([await listDays('Stand-up'), await listDays('Review')]).toEqual([[2, 10, 24], [17]]);
  });

  it('keeps it deleted when the series moves', async () => {
    const { service, listDays, exception } = await setUpException();
    await service.deleteEvent(exception, 'this');

    await service.updateEvent(
      buildReference(2),
      { timing: buildHourTiming('2026-03-03T11:00Z') },
      'future',
    );

    expect(await listDays()).toEqual([3, 10, 24]);
  });

  it('deletes the future from its original start', async () => {
    const { service, listDays, exception } = await setUpException();

    await service.deleteEvent(exception, 'future');

    expect(await listDays()).toEqual([2, 9]);
  });

  it('starts a new rule on its current day', async () => {
    const { service, listDays, exception } = await setUpException();

    await service.updateEvent(exception, { recurrenceRule: 'FREQ=DAILY;COUNT=3' }, 'future');

    expect(await listDays()).toEqual([2, 9, 17, 18, 19]);
  });
});

describe('an invitation', () => {
  function setUpInvitation() {
    const android = setUpSeries({ isOrganizer: '0' });
    android.provider.insertRow('attendees', { event_id: '1', attendeeEmail: 'maya@example.com' });
    return android;
  }

  it('is not split into a second meeting', async () => {
    const { service } = setUpInvitation();

    await expect(service.updateEvent(buildReference(16), MOVE_TO_17, 'future')).rejects.toThrow(
      NotOrganizerError,
    );
  });

  it('takes an alert for one occurrence', async () => {
    const { service } = setUpInvitation();

    const exception = await service.updateEvent(buildReference(16), { alertOffset: 5 }, 'this');

    expect(await service.getEventDetails(exception)).toMatchObject({ alertOffsets: [5] });
  });
});
