import { totalsOf } from '@story/core';
import { aReading, MIA_ID, TODAY } from '@story/test/app/examples.ts';
import { secondPhone, setUpFamily } from '@story/test/app/family.ts';
import { miasProgress, miasProgressOnServer } from '@story/test/app/session.ts';
import { saveAchievement } from './achievements.ts';

test('a second phone shows the same streak, minutes, milestones and reading position', async () => {
  const first = await setUpFamily({ readings: [aReading({ localDay: '2027-03-14' })] });
  const updatedAt = first.phone.clock.now().toISOString();
  await saveAchievement(first.family.records, aReading(), updatedAt);
  await first.family.records.save([
    { kind: 'position', childId: MIA_ID, storyId: 'the-last-lamp', pageIndex: 4, updatedAt },
  ]);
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
  await family.records.save([aReading()]);
  phone.network.loseReplyTo('/sync');
  await expect(family.sync()).rejects.toThrow('offline');

  await family.sync();

  expect((await miasProgressOnServer(phone)).sessions).toHaveLength(1);
});

test('a reading that grows while it is being sent is sent again', async () => {
  const { phone, family } = await setUpFamily();
  const reading = aReading({ seconds: 5, completed: false });
  await family.records.save([reading]);
  phone.network.meddle = (_path, send) =>
    family.records.save([{ ...reading, seconds: 10 }]).then(send);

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

test('a milestone that two phones reach together is earned', async () => {
  const first = await setUpFamily();
  const second = await secondPhone(first.phone);
  await first.family.records.save([aReading({ localDay: '2027-03-14' })]);
  await second.family.records.save([aReading()]);

  await first.family.sync();
  await second.family.sync();

  expect(miasProgress(second.family).milestones).toContainEqual(
    expect.objectContaining({ milestoneId: 'little-lamp' }),
  );
});

test('a bookmark from a clock that was years ahead can move again after a sync', async () => {
  const { phone, family } = await setUpFamily();
  const bookmark = { kind: 'position', childId: MIA_ID, storyId: 'the-last-lamp' };
  await family.records.save([{ ...bookmark, pageIndex: 1, updatedAt: '2040-01-01T00:00:00.000Z' }]);
  await family.sync();
  phone.backend.clock.advance({ minutes: 1 });

  await family.records.save([
    { ...bookmark, pageIndex: 2, updatedAt: phone.clock.now().toISOString() },
  ]);

  expect(miasProgress(family).positions).toMatchObject([{ pageIndex: 2 }]);
});

test('a reading that the disk refused is written with the next one', async () => {
  const { phone, family } = await setUpFamily();
  const file = phone.databases.files.get(`family-${family.account.id}.db`);
  file.exec('PRAGMA query_only = true');
  await expect(family.records.save([aReading()])).rejects.toThrow('readonly');
  file.exec('PRAGMA query_only = false');

  await family.records.save([aReading()]);
  await family.sync();

  expect((await miasProgressOnServer(phone)).sessions).toHaveLength(2);
});

test('an account deleted on one phone is erased from the other at its next sync', async () => {
  const first = await setUpFamily({ readings: [aReading()] });
  const second = await secondPhone(first.phone);
  await first.family.api.deleteAccount();

  await expect(second.family.sync()).rejects.toThrow('account-deleted');

  expect([...second.phone.databases.files.keys()]).toEqual(['phone.db']);
});
