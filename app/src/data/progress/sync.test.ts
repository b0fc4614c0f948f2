import { totalsOf } from '@story/core';
import { aReading, MIA_ID, TODAY } from '@story/test/app/examples.ts';
import { secondPhone, setUpFamily } from '@story/test/app/family.ts';
import { miasProgress, miasProgressOnServer } from '@story/test/app/session.ts';
import { saveAchievement } from './achievements.ts';

test('a second phone shows the same streak, minutes, milestones and reading position', async () => {
  const first = await setUpFamily({ readings: [aReading({ localDay: '2027-03-14' })] });
  const updatedAt = first.phone.clock.now().toISOString();
  await saveAchievement(first.family.records, aReading(), updatedAt);
  await first.family.records.merge(
    [{ kind: 'position', childId: MIA_ID, storyId: 'the-last-lamp', pageIndex: 4, updatedAt }],
    'this-phone',
  );
  await first.family.sync();

  const progress = miasProgress((await secondPhone(first.phone)).family);

  expect(totalsOf(progress, TODAY)).toMatchObject({ streakDays: 2, minutesRead: 4 });
  expect(progress.milestones.map(({ milestoneId }) => milestoneId).sort()).toEqual([
    'first-story',
    'little-lamp',
  ]);
  expect(progress.positions).toMatchObject([{ pageIndex: 4 }]);
});

test('a reading whose reply was lost is counted once', async () => {
  const { phone, family } = await setUpFamily();
  await family.records.merge([aReading()], 'this-phone');
  phone.network.loseReplyTo('/sync');
  await expect(family.sync()).rejects.toThrow('offline');

  await family.sync();

  expect((await miasProgressOnServer(phone)).sessions).toHaveLength(1);
});

test('a reading that grows while it is being sent is sent again', async () => {
  const { phone, family } = await setUpFamily();
  const reading = aReading({ seconds: 5, completed: false });
  await family.records.merge([reading], 'this-phone');
  phone.network.meddle = (_path, send) =>
    family.records.merge([{ ...reading, seconds: 10 }], 'this-phone').then(send);

  await family.sync();
  await family.sync();

  expect((await miasProgressOnServer(phone)).sessions).toMatchObject([{ seconds: 10 }]);
});

test('a profile deleted on one phone loses its records on the other', async () => {
  const first = await setUpFamily({ readings: [aReading()] });
  const second = await secondPhone(first.phone);

  await second.family.change((api) => api.deleteChild(MIA_ID));
  await first.family.sync();

  expect(miasProgress(first.family).sessions).toEqual([]);
});

test('a token renewal whose reply was lost does not sign the family out', async () => {
  const { phone, family } = await setUpFamily();
  phone.backend.clock.advance({ hours: 1 });
  phone.network.loseReplyTo('/auth/refresh');
  await expect(family.sync()).rejects.toThrow('offline');

  await expect(family.sync()).resolves.toBeUndefined();
});
