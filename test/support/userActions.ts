import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Also completes all pending promises and renders. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs a device event or a user event, and waits for its asynchronous effects. */
export async function runEvent(emitEvent) {
  await act(async () => void emitEvent());
  await advanceTime(0);
}

export async function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  await runEvent(() => fireEvent.press(control));
}

export async function pressButtons(...names) {
  for (const name of names) await pressControl('button', name);
}

export async function selectMenuItem(menuName, ...itemNames) {
  await pressButtons(menuName);
  for (const name of itemNames) await pressControl('menuitem', name);
}

export async function enterText(label, text) {
  const input = screen.getByLabelText(label);
  await runEvent(() => fireEvent.changeText(input, text));
}

/** The Back button on Android, and the edge swipe on iOS. */
export async function goBack() {
  if (Platform.OS === 'android') {
    await runEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
    return;
  }
  const topScreen = screen.root.findAll((element) => element.type === 'RNSScreen').at(-1);
  await runEvent(() => fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } }));
}

export async function backgroundAndResume(device, durationMs) {
  await runEvent(() => device.setLifecycleState('background'));
  await advanceTime(durationMs);
  await runEvent(() => device.setLifecycleState('active'));
}

export async function enterPassword(password) {
  await enterText('Password', password);
  await pressButtons('Unlock');
}

export async function createFolder(title) {
  await selectMenuItem('Add', 'New folder');
  await enterText('Folder name', title);
  await pressButtons('Create');
}

export async function setCursorIndex(label, index) {
  const nativeEvent = { selection: { start: index, end: index } };
  await runEvent(() => fireEvent(screen.getByLabelText(label), 'selectionChange', { nativeEvent }));
}
