import { screen } from '@testing-library/react-native';
import { prepareDevice } from '../support/prepareDevice';
import { renderApp, restartApp } from '../support/renderApp';
import { getCardTitles, isLockScreenShown } from '../support/screenQueries';
import {
  advanceTime,
  enterPassword,
  enterText,
  pressButtons,
  selectMenuItem,
} from '../support/userActions';

const PROTECTED_NOTEBOOK = { notes: [{ title: 'Secret' }], password: 'abcd' };

let device;

async function openPasswordSettings() {
  await selectMenuItem('More options', 'Settings');
  await pressButtons('Password');
}

async function submitNewPassword(buttonName, password, repeatedPassword = password) {
  await enterText('New password', password);
  await enterText('Repeat new password', repeatedPassword);
  await pressButtons(buttonName);
}

describe('setting a password', () => {
  beforeEach(async () => {
    ({ device } = await renderApp());
    await openPasswordSettings();
  });

  test.each([
    ['abc', 'abc', 'Use at least 4 characters.'],
    ['abcd', 'abce', 'The two passwords don’t match.'],
  ])('"%s" and "%s" are refused', async (password, repeatedPassword, expectedMessage) => {
    await submitNewPassword('Set password', password, repeatedPassword);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('the password itself is stored nowhere', async () => {
    await submitNewPassword('Set password', 'hunter2');

    const storedText = [
      ...device.disk.secretsByKey.values(),
      ...device.disk.valuesByKey.values(),
    ].join();
    expect(storedText).toMatch(/passwordHash/);
    expect(storedText).not.toMatch(/hunter2/);
  });

  test('an empty notebook is locked after a restart too', async () => {
    await submitNewPassword('Set password', 'abcd');

    await restartApp(device);

    expect(isLockScreenShown()).toBe(true);
  });

  test('an export is offered first', async () => {
    await pressButtons('Export my notes first');

    expect(screen.getByRole('button', { name: 'Export and share' })).toBeOnTheScreen();
  });
});

describe('an existing password', () => {
  beforeEach(async () => {
    ({ device } = await renderApp(PROTECTED_NOTEBOOK));
    await enterPassword('abcd');
    await openPasswordSettings();
  });

  async function submitRemoval(currentPassword) {
    await enterText('Current password', currentPassword);
    await pressButtons('Remove password');
  }

  test.each([
    ['abcd', 'wxyz'],
    ['wrong', 'abcd'],
  ])(
    'after a change with current password "%s", "%s" unlocks',
    async (currentPassword, expectedPassword) => {
      await pressButtons('Change password');
      await enterText('Current password', currentPassword);
      await submitNewPassword('Change password', 'wxyz');

      await restartApp(device);
      await enterPassword(expectedPassword);

      expect(getCardTitles()).toEqual(['Secret']);
    },
  );

  test.each([
    ['abcd', ['Secret']],
    ['wrong', []],
  ])(
    'after a removal with current password "%s", a restart shows %j',
    async (currentPassword, expectedTitles) => {
      await pressButtons('Remove password');
      await submitRemoval(currentPassword);

      await restartApp(device);

      expect(getCardTitles()).toEqual(expectedTitles);
    },
  );

  test('wrong current passwords count towards the lockout', async () => {
    await pressButtons('Remove password');

    for (let count = 0; count < 5; count += 1) await submitRemoval('wrong');

    expect(screen.getByLabelText('Current password')).toHaveProp('readOnly', true);
  });
});

describe('after 4 wrong passwords and a restart, a fifth', () => {
  beforeEach(async () => {
    ({ device } = await renderApp(PROTECTED_NOTEBOOK));
    for (let count = 0; count < 4; count += 1) await enterPassword('wrong');
    ({ device } = await restartApp(device));
    await enterPassword('wrong');
  });

  test.each([
    [29_000, true],
    [30_000, false],
  ])('after %i ms leaves readOnly %s', async (elapsedMs, expectedReadOnly) => {
    await advanceTime(elapsedMs);

    expect(screen.getByLabelText('Password')).toHaveProp('readOnly', expectedReadOnly);
  });

  test('starts a countdown that continues across a restart', async () => {
    await advanceTime(10_000);

    await restartApp(device);

    expect(screen.getByText('Too many tries. Try again in 20 seconds.')).toBeOnTheScreen();
  });

  test('starts a lockout that setting the clock forward does not end', async () => {
    jest.setSystemTime(Date.now() + 3_600_000);
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
  });

  test('starts a lockout that setting the clock back does not extend', async () => {
    jest.setSystemTime(Date.now() - 3_600_000);

    await restartApp(device);

    expect(screen.getByText('Too many tries. Try again in 30 seconds.')).toBeOnTheScreen();
  });
});

describe('a credential read that throws', () => {
  beforeEach(async () => {
    const failCredentialRead = (operationName) => {
      if (operationName === 'readCredential') throw new Error('Keystore unavailable');
    };
    ({ device } = await renderApp({
      ...PROTECTED_NOTEBOOK,
      conditions: { beforeOperation: failCredentialRead },
    }));
  });

  test('keeps the notes hidden', () => {
    expect(screen.getByText('Couldn’t check the lock')).toBeOnTheScreen();
  });

  test('leads to the lock screen once Try again succeeds', async () => {
    device.conditions.beforeOperation = () => undefined;

    await pressButtons('Try again');

    expect(isLockScreenShown()).toBe(true);
  });
});

describe('a lost credential', () => {
  async function continueWithoutCredential(conditions) {
    device = await prepareDevice({ ...PROTECTED_NOTEBOOK, conditions });
    device.disk.secretsByKey.clear();
    await renderApp({ device });
    await pressButtons('Continue');
  }

  test.each([
    { hasScreenLock: true, isOwnerRecognized: true },
    { hasScreenLock: false, isOwnerRecognized: false },
  ])('can be replaced with %j', async (conditions) => {
    await continueWithoutCredential(conditions);

    await submitNewPassword('Set password', 'wxyz');

    expect(getCardTitles()).toEqual(['Secret']);
  });

  test('cannot be replaced when the screen lock rejects the user', async () => {
    await continueWithoutCredential({ isOwnerRecognized: false });

    expect(screen.queryByLabelText('New password')).toBeNull();
  });
});

test('a reinstalled app is unlocked although the Keychain kept the credential', async () => {
  const { disk } = await prepareDevice(PROTECTED_NOTEBOOK);

  await renderApp({ disk: { secretsByKey: disk.secretsByKey } });

  expect(screen.getByRole('button', { name: 'Import from a file' })).toBeOnTheScreen();
});

test('backups without a database stay behind the password', async () => {
  ({ device } = await renderApp(PROTECTED_NOTEBOOK));
  await advanceTime(3000);
  device.disk.valuesByKey.clear();

  await restartApp(device);

  expect(isLockScreenShown()).toBe(true);
});
