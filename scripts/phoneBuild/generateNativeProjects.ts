import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { runPackageCommand } from './runPackageCommand';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

/** Runs prebuild on a copy, so that the working tree and its own native projects stay unchanged. */
export function generateNativeProjects(outputDirectory: string): void {
  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(inputPath, path.join(outputDirectory, inputPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'));
  // The widget plugin writes relative to the working directory, not to the project root.
  runPackageCommand('expo', ['prebuild', '--no-install'], outputDirectory);
}
