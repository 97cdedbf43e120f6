import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runPackageCommand } from './runPackageCommand';

const MAX_ANDROID_BUNDLE_BYTES = 7_000_000;

interface ExportMetadata {
  readonly fileMetadata: Record<'android' | 'ios', { readonly bundle: string }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

export function checkBundles(outputDirectory: string): void {
  const platformArguments = ['--platform', 'android', '--platform', 'ios'];
  runPackageCommand('expo', [
    'export',
    ...platformArguments,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));

  for (const platform of ['android', 'ios'] as const) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    assert.equal(path.extname(bundlePath), '.hbc', `The ${platform} bundle is not Hermes bytecode`);

    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    assert.ok(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts`);
    const devSources = sources.filter((source) => source.startsWith('/dev/'));
    assert.equal(devSources.length, 0, `The ${platform} bundle contains ${devSources.join(', ')}`);

    const sizeBytes = statSync(bundlePath).size;
    console.log(`The ${platform} bundle has ${sizeBytes} bytes.`);
    if (platform === 'android') {
      assert.ok(
        sizeBytes < MAX_ANDROID_BUNDLE_BYTES,
        `The android bundle must have fewer than ${MAX_ANDROID_BUNDLE_BYTES} bytes`,
      );
    }
  }
}
