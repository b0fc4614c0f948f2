import type { Story } from '@story/core';
import { screen } from '@testing-library/react-native';
import { findStory, titleOf } from './reading.ts';
import type { TestPhone } from './buildPhone.ts';
import { tap, type, typePin } from './user.ts';

/** A premium story, which is not inside the app. */
export function dragonStory({ backend }: TestPhone): Promise<Story> {
  return backend.story('the-bubble-dragon');
}

/** The 3-5 band's pick for a date, once a phone has asked for it. */
export async function dailyStoryOn({ backend }: TestPhone, day: string): Promise<Story> {
  const picks = backend.db.selectFrom('dailyPicks').select('storyId').where('ageBand', '=', '3-5');
  return backend.story((await picks.where('day', '=', day).executeTakeFirstOrThrow()).storyId);
}

/** From "Ask a grown-up" through the PIN. */
export async function goToPrices(): Promise<void> {
  await tap("I'm the grown-up");
  await typePin();
}

export async function downloadStory(story: Story): Promise<void> {
  await findStory(story);
  await tap('Download');
  await screen.findByText('Saved on this phone');
}

/** From the Parent Area to the Recorder's first page. */
export async function beginRecording(story: Story, name: string): Promise<void> {
  await tap('Recorder');
  await tap('Record a story');
  await type('Find a story', titleOf(story));
  await tap(titleOf(story));
  await type('Who is reading?', name);
  await tap('To the first page');
}

export async function recordPage(button = 'Record this page'): Promise<void> {
  await tap(button);
  await tap('Stop recording');
  await screen.findByText('Listen');
}
