import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { JPEG_BYTES } from '../support/prepareDevice';
import { readStoredNodes } from '../support/readStoredNodes';
import { renderApp } from '../support/renderApp';
import { isLockScreenShown } from '../support/screenQueries';
import {
  advanceTime,
  backgroundAndResume,
  enterPassword,
  enterText,
  pressButtons,
  runEvent,
  selectMenuItem,
} from '../support/userActions';

const NOTES = [
  { title: 'Secret', body: 'Secret text' },
  { title: 'Secret folder', children: [] },
];

let device;

async function launchLockedApp(options) {
  ({ device } = await renderApp({ notes: NOTES, password: 'abcd', ...options }));
}

async function launchUnlockedApp(options) {
  await launchLockedApp(options);
  await enterPassword('abcd');
}

function getMountedSecrets() {
  return screen.queryAllByText(/Secret/, { includeHiddenElements: true });
}

describe('at launch', () => {
  test('no note content is mounted', async () => {
    await launchLockedApp();

    expect(getMountedSecrets()).toEqual([]);
  });

  test('Back does not get past the lock', async () => {
    await launchLockedApp();

    await runEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(isLockScreenShown()).toBe(true);
  });

  test('a deep link does not get past the lock', async () => {
    await launchLockedApp({ conditions: { initialUrl: 'fernfold://open/Secret' } });

    expect(getMountedSecrets()).toEqual([]);
  });

  test('a deep link opens after unlocking', async () => {
    await launchUnlockedApp({ conditions: { initialUrl: 'fernfold://edit/Secret' } });

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Secret text');
  });

  test('the recovery screen is behind the lock', async () => {
    const failKeyListing = (operationName) => {
      if (operationName === 'getAllKeys') throw new Error('EIO');
    };

    await launchLockedApp({ conditions: { beforeOperation: failKeyListing } });

    expect(isLockScreenShown()).toBe(true);
  });

  test('app switcher protection is enabled', async () => {
    await launchLockedApp();

    expect(device.getCalls('setProtectionEnabled')).toEqual([true]);
  });
});

describe('on resume', () => {
  test.each([
    [60, 59_000, false],
    [60, 60_000, true],
    [0, 0, true],
  ])(
    'with lockTimeoutSec %i and %i ms in the background, locked is %s',
    async (lockTimeoutSec, durationMs, expectedIsLocked) => {
      await launchUnlockedApp({ settings: { lockTimeoutSec } });

      await backgroundAndResume(device, durationMs);

      expect(isLockScreenShown()).toBe(expectedIsLocked);
    },
  );

  test.each([
    ['set back', -1000],
    ['past the timeout while the device slept', 60_000],
  ])('a wall clock that is %s locks the app', async (_description, offsetMs) => {
    await launchUnlockedApp();
    await runEvent(() => device.setLifecycleState('background'));

    jest.setSystemTime(Date.now() + offsetMs);
    await runEvent(() => device.setLifecycleState('active'));

    expect(isLockScreenShown()).toBe(true);
  });

  test('unlocking returns to the editor with its draft', async () => {
    await launchUnlockedApp();
    await selectMenuItem('Add', 'New note');
    await enterText('Note text', 'Half a thought');

    await backgroundAndResume(device, 60_000);
    await enterPassword('abcd');

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Half a thought');
  });
});

test.each(['inactive', 'background'])(
  'content is hidden as soon as the app is %s',
  async (lifecycleState) => {
    await launchUnlockedApp();

    await runEvent(() => device.setLifecycleState(lifecycleState));

    expect(screen.queryAllByText(/Secret/)).toEqual([]);
  },
);

test('Lock now shows the lock screen', async () => {
  await launchUnlockedApp();

  await selectMenuItem('More options', 'Lock now');

  expect(isLockScreenShown()).toBe(true);
});

test('locking unmounts an open dialog', async () => {
  await launchUnlockedApp({ settings: { lockTimeoutSec: 0 } });
  await pressButtons('Secret folder');
  await selectMenuItem('Add', 'New folder');

  await backgroundAndResume(device, 0);

  expect(getMountedSecrets()).toEqual([]);
});

test('locking unmounts a notice', async () => {
  await launchUnlockedApp({ settings: { lockTimeoutSec: 0 } });
  await pressButtons('Secret');
  await selectMenuItem('More options', 'Move');
  await pressButtons('Secret folder');

  await backgroundAndResume(device, 0);

  expect(getMountedSecrets()).toEqual([]);
});

describe('while the camera is open', () => {
  let returnPhoto;

  beforeEach(async () => {
    const chooseFile = () =>
      new Promise(
        (resolve) => (returnPhoto = () => resolve({ name: 'photo.jpg', bytes: JPEG_BYTES })),
      );
    await launchUnlockedApp({ settings: { lockTimeoutSec: 0 }, conditions: { chooseFile } });
    await pressButtons('Secret', 'Icon or picture', 'Camera');
  });

  test.each([
    [119_000, false],
    [120_000, true],
  ])('after %i ms, locked is %s', async (durationMs, expectedIsLocked) => {
    await backgroundAndResume(device, durationMs);

    expect(isLockScreenShown()).toBe(expectedIsLocked);
  });

  test('a photo that arrives after locking is attached', async () => {
    await backgroundAndResume(device, 120_000);

    await runEvent(returnPhoto);
    await advanceTime(1000);

    expect(await readStoredNodes(device)).toContainEqual(
      expect.objectContaining({ id: 'Secret', imagePath: expect.any(String) }),
    );
  });
});

test.each([
  [{ biometricUnlockEnabled: true }, true, false],
  [{ biometricUnlockEnabled: true }, false, true],
  [{}, true, true],
])(
  'with settings %j and isOwnerRecognized %s, locked is %s after launch',
  async (settings, isOwnerRecognized, expectedIsLocked) => {
    await launchLockedApp({ settings, conditions: { isOwnerRecognized } });

    expect(isLockScreenShown()).toBe(expectedIsLocked);
  },
);
