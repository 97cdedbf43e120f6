import { execFileSync } from 'node:child_process';

/** Runs an installed package's command with Expo's network access off, and returns its stdout. */
export function runPackageCommand(
  command: string,
  commandArguments: string[],
  workingDirectory = '.',
): string {
  return execFileSync('npx', ['--no', '--', command, ...commandArguments], {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
