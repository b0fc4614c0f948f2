import { createApp } from '@story/app/src/App.tsx';
import type { ClipEvent } from '@story/app/src/device/audio.ts';
import type { Child, Spoken } from '@story/core';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { createElement } from 'react';
import { fileNameOf } from './fakeAudio.ts';
import { aChild, signIn } from './family.ts';
import { newPhone, type TestPhone } from './testPhone.ts';


export function launch(phone: TestPhone): void {
  render(createElement(createApp(phone)));
}

/** Kills the app and starts it again. */
export function relaunch(phone: TestPhone): void {
  screen.unmount();
  launch(phone);
}

/** A signed-in phone with one profile, showing the Profile Picker. */
export async function atProfilePicker(details: Partial<Child> = {}): Promise<TestPhone> {
  const phone = await newPhone();
  const family = await signIn(phone);
  await family.addChild(aChild(details));
  await family.library.refreshCatalog();
  launch(phone);
  await screen.findByRole('button', { name: 'Parents' });
  return phone;
}

export async function atHome(details: Partial<Child> = {}): Promise<TestPhone> {
  const phone = await atProfilePicker(details);
  await tap(aChild(details).name);
  return phone;
}

export async function tap(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function openTab(label: string): Promise<void> {
  const tab = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(tab));
}

export async function choose(name: string, group?: string): Promise<void> {
  const scope = group ? within(await screen.findByLabelText(group)) : screen;
  const choice = await scope.findByRole('radio', { name });
  await act(async () => fireEvent.press(choice));
}

export async function type(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function setSwitch(label: string, isOn: boolean): Promise<void> {
  const toggle = await screen.findByLabelText(label);
  await act(async () => fireEvent(toggle, 'valueChange', isOn));
}

export async function setConnected(phone: TestPhone, isConnected: boolean): Promise<void> {
  await act(async () => phone.network.setConnected(isConnected));
}

/** The name under which the fake audio lists a text's clip. */
export function clipOf(spoken: Spoken | null | undefined): string {
  if (!spoken) throw new Error('The story has no such text.');
  return fileNameOf(spoken.audio);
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
    phone.backend.clock.advance({ seconds: 1 });
    await reportAudio(phone, { kind: 'progressed', positionMs: 1000 });
    await reportAudio(phone, { kind: 'ended' });
  }
  return heard;
}

export async function reportAudio(phone: TestPhone, event: ClipEvent): Promise<void> {
  await act(async () => phone.audio.report(event));
}
