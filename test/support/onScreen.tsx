import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import type { TestPhone } from './TestPhone';
import { TEST_LOGIN } from '../../dev/testLogin';
import { Bandal } from '../../src/Bandal';

/** Lets reads, writes and the redraws that follow them finish. */
export async function settle(milliseconds = 1) {
  for (const step of [milliseconds, 1, 1]) await act(() => jest.advanceTimersByTimeAsync(step));
}

const backListeners = new Set<() => boolean>();

export async function openApp(phone: TestPhone, device = phone.device()) {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  render(<Bandal createDevice={() => device} />);
  await settle();
  return phone;
}

export async function openUnlocked(phone: TestPhone) {
  await openApp(phone);
  await unlock();
  return phone;
}

export const button = (name) => screen.getAllByRole('button', { name })[0];
export const field = (label) => screen.getByLabelText(label);

export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(screen.queryAllByLabelText(name)[0] ?? button(name));
    await settle();
  }
}

export async function fill(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) fireEvent.changeText(field(label), text);
  await settle();
}

export function sees(...texts) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export async function unlock(password = TEST_LOGIN.password) {
  await fill({ Password: password });
  await tap('Unlock');
}

export async function leaveApp(phone: TestPhone, meanwhile: () => unknown) {
  act(() => phone.place.set('background'));
  await settle();
  meanwhile();
  act(() => phone.place.set('foreground'));
  await settle();
}

/** As Android does it: the newest listener first, until one takes it. False means the app closes. */
export async function pressSystemBack() {
  let taken;
  act(() => void (taken = [...backListeners].reverse().some((listener) => listener())));
  await settle();
  return taken;
}

/** Waits for work on other threads, such as resizing. */
export async function until(done: () => unknown) {
  const deadline = jest.getRealSystemTime() + 30_000;
  while (!done() && jest.getRealSystemTime() < deadline) await settle();
  expect(done()).toBeTruthy();
}

/** Every word and image address that is mounted, hidden or not. */
export function everythingMounted() {
  const words = (node) => {
    if (typeof node === 'string') return [node];
    const { value, accessibilityLabel, accessibilityHint, source } = node.props;
    return [
      value,
      accessibilityLabel,
      accessibilityHint,
      source?.[0]?.uri,
      ...(node.children ?? []).flatMap(words),
    ];
  };
  return [screen.toJSON()].flat().flatMap(words).filter(Boolean);
}
