import { MIN_PASSWORD_LENGTH } from '../domain/lockPolicy';
import { formatCount } from './formatCount';

export const LOCK_STRINGS = {
  title: 'Fernfold is locked',
  prompt: 'Enter your password to see your notes.',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  unlock: 'Unlock',
  lockNow: 'Lock now',
  lockAfter: 'Lock after',
  useBiometrics: 'Use fingerprint or face',
  biometricUnlock: 'Fingerprint or face unlock',
  biometricHint:
    'Anyone whose fingerprint or face is saved on this phone can then open Fernfold. The phone’s passcode can’t.',
  biometricsUnavailable: 'Set up a fingerprint or face in your phone’s settings first.',
  biometricsFailed: 'Fingerprint or face unlock isn’t available. Enter your password.',
  passwordRequired: 'Enter your password.',
  lockoutAnnouncement: 'Too many tries. Wait a moment, then try again.',
  screenPrivacyFailed: 'Couldn’t hide Fernfold in the app switcher. Restart the app to try again.',
  biometricPrompt: 'Unlock Fernfold',
  noRecovery:
    'A forgotten password can’t be recovered. You would need to restore your notes from an unprotected export.',
  checkFailed: 'Couldn’t check the password. Try again.',
  unreadableTitle: 'Couldn’t check the lock',
  unreadable:
    'This phone’s secure storage didn’t answer. Your notes are safe, and stay locked until it does.',
  lostTitle: 'This phone lost your password',
  lost: 'Its secure storage was reset, so your password can’t be checked. Your notes are safe. Confirm that this is your phone, then choose a new password.',
  confirmOwner: 'Continue',
  confirmOwnerPrompt: 'Confirm that this is your phone',
  ownerNotConfirmed: 'That didn’t confirm it’s you. Try again.',
  chooseNewPassword: 'Choose a new password',
  formatWrongPassword: (remainingCount: number): string =>
    `Wrong password. ${formatCount(remainingCount, 'try', 'tries')} left before a short wait.`,
  formatLockout: (seconds: number): string =>
    `Too many tries. Try again in ${formatCount(seconds, 'second')}.`,
  formatTimeout: (seconds: number): string => {
    if (seconds === 0) return 'Immediately';
    if (seconds < 60) return formatCount(seconds, 'second');
    return seconds < 3600
      ? formatCount(seconds / 60, 'minute')
      : formatCount(seconds / 3600, 'hour');
  },
} as const;

export const PASSWORD_STRINGS = {
  titles: { set: 'Set password', change: 'Change password', remove: 'Remove password' },
  confirmations: { set: 'Password set', change: 'Password changed', remove: 'Password removed' },
  currentPassword: 'Current password',
  newPassword: 'New password',
  repeatPassword: 'Repeat new password',
  tooShort: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  mismatch: 'The two passwords don’t match.',
  saveFailed: 'Couldn’t save the change. Try again.',
  noRecoveryTitle: 'There is no recovery',
  noRecovery:
    'If you forget this password, the only way back in is to reinstall Fernfold and import an export.',
  exportFirst: 'Export my notes first',
  removeHint: 'Anyone who uses this phone will be able to read your notes.',
} as const;
