import type { ClipEvent } from '@story/app/src/device/audio.ts';
import type { Spoken } from '@story/core';
import { act, waitFor } from '@testing-library/react-native';
import { hashIn } from './fakeAudio.ts';
import type { TestPhone } from './buildPhone.ts';

/** The name under which the fake audio lists a text's clip. */
export function clipOf(spoken: Spoken | null | undefined): string {
  if (!spoken) throw new Error('The story has no such text.');
  return hashIn(spoken.audio);
}

export async function nowPlaying({ audio }: TestPhone): Promise<string | undefined> {
  await waitFor(() => expect(audio.isPlaying).toBe(true));
  return audio.started.at(-1);
}

/** Lets so many clips play to their ends, and gives their names. */
export async function listen(phone: TestPhone, clipCount: number): Promise<(string | undefined)[]> {
  const heard = [];
  while (heard.length < clipCount) {
    heard.push(await nowPlaying(phone));
    await listenForSeconds(phone, 1);
    await reportAudio(phone, { kind: 'ended' });
  }
  return heard;
}

/** Keeps the clip in hand going, for as long as the app lets it. */
export async function listenForSeconds(phone: TestPhone, seconds: number): Promise<void> {
  await nowPlaying(phone);
  for (let second = 1; second <= seconds && phone.audio.isPlaying; second += 1) {
    phone.backend.clock.advance({ seconds: 1 });
    await reportAudio(phone, { kind: 'progressed', positionMs: second * 1000 });
  }
}

export async function reportAudio(phone: TestPhone, event: ClipEvent): Promise<void> {
  await act(async () => phone.audio.report(event));
}
