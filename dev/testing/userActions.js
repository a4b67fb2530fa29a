// Actions find controls by role and label, as a screen reader does, so they fail on a hidden one.
import { act, fireEventAsync, screen } from '@testing-library/react-native';

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses a control and waits for the promises that the press starts. */
export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
