import { v4 as createUuid, v5 as createNameBasedUuid } from 'uuid';
import type { AppServices } from '../../src/services/AppServices';
import type { PasswordCredential } from '../../src/services/CredentialStore';
import { callAsynchronously } from './callAsynchronously';
import type { FakeConditions } from './FakeConditions';

const CREDENTIAL_KEY = 'credential';

export function createFakeLockServices(
  secretsByKey: Map<string, string>,
  conditions: FakeConditions,
): Pick<AppServices, 'credentialStore' | 'passwordHasher' | 'deviceAuthenticator'> {
  function runOperation<Result>(
    operationName: string,
    computeResult: () => Result,
  ): Promise<Result> {
    return callAsynchronously(() => {
      conditions.beforeOperation(operationName, CREDENTIAL_KEY);
      return computeResult();
    });
  }

  return {
    credentialStore: {
      readCredential: () =>
        runOperation(
          'readCredential',
          () => JSON.parse(secretsByKey.get(CREDENTIAL_KEY) ?? 'null') as PasswordCredential | null,
        ),
      writeCredential: (credential) =>
        runOperation(
          'writeCredential',
          () => void secretsByKey.set(CREDENTIAL_KEY, JSON.stringify(credential)),
        ),
      removeCredential: () =>
        runOperation('removeCredential', () => void secretsByKey.delete(CREDENTIAL_KEY)),
    },
    // A name-based UUID is a salted SHA-1 digest, and needs no asynchronous crypto API.
    passwordHasher: {
      createSalt: () => createUuid(),
      hashPassword: (password, salt) => Promise.resolve(createNameBasedUuid(password, salt)),
    },
    deviceAuthenticator: {
      hasBiometrics: () => Promise.resolve(conditions.hasBiometrics),
      confirmWithBiometrics: () =>
        Promise.resolve(conditions.hasBiometrics && conditions.isOwnerRecognized),
      hasScreenLock: () => Promise.resolve(conditions.hasScreenLock),
      confirmWithScreenLock: () => Promise.resolve(conditions.isOwnerRecognized),
    },
  };
}
