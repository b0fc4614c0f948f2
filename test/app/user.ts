import { createApp } from '@story/app/src/App.tsx';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { createElement } from 'react';
import { sendAppTo } from './appState.ts';
import { PIN } from './examples.ts';
import { setUpFamily, type Household } from './family.ts';
import type { TestPhone } from './buildPhone.ts';

export function launch(phone: TestPhone): void {
  render(createElement(createApp(phone)));
}

/** Kills the app and starts it again. */
export function relaunch(phone: TestPhone): void {
  screen.unmount();
  launch(phone);
}

export async function atProfilePicker(household?: Household): Promise<TestPhone> {
  const { phone, family } = await setUpFamily(household);
  await family.close();
  launch(phone);
  await screen.findByText('Parents');
  return phone;
}

export async function atHome(household?: Household): Promise<TestPhone> {
  const phone = await atProfilePicker(household);
  await tap('Mia');
  return phone;
}

export async function inParentArea(household?: Household): Promise<TestPhone> {
  const phone = await atProfilePicker(household);
  await tap('Parents');
  await typePin();
  await screen.findByText('Subscription');
  return phone;
}

export async function typePin(digits = PIN): Promise<void> {
  for (const digit of digits) await tapLabelled(digit);
}

export async function tap(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function tapLabelled(label: string): Promise<void> {
  const target = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(target));
}

export async function choose(name: string | RegExp, group?: string): Promise<void> {
  const scope = group ? within(await screen.findByLabelText(group)) : screen;
  const choice = await scope.findByRole(/radio|checkbox/, { name });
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

/** Leaves the app, and comes back at a time in Kolkata, such as "2027-03-16T19:06". */
export async function comeBackAt(phone: TestPhone, time: string): Promise<void> {
  await sendAppTo('background');
  phone.backend.clock.set(`${time}+05:30`);
  await sendAppTo('active');
}

export async function expectToSee(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
