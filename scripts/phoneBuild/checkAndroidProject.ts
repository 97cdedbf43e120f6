import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

interface ManifestComponent {
  readonly $: { readonly 'android:name': string };
  readonly 'intent-filter'?: AndroidConfig.Manifest.ManifestIntentFilter[];
}

const EXPECTED_INTENT_FILTERS = [
  '.MainActivity android.intent.action.VIEW fernfold',
  '.MainActivity android.intent.action.SEND image/* text/plain',
  '.MainActivity android.intent.action.SEND_MULTIPLE image/*',
  '.WidgetConfigurationActivity android.appwidget.action.APPWIDGET_CONFIGURE',
  '.widget.Notes android.appwidget.action.APPWIDGET_UPDATE app.fernfold.WIDGET_CLICK',
];

/** One line a filter: the component, its actions, then its MIME types or schemes. */
function describeIntentFilters(component: ManifestComponent): string[] {
  return (component['intent-filter'] ?? []).map(({ action = [], data = [] }) => {
    const actionNames = action.map(({ $ }) => $['android:name']);
    const dataTypes = data.map(({ $ }) => $['android:mimeType'] ?? $['android:scheme']);
    return [component.$['android:name'], ...actionNames, ...dataTypes].join(' ');
  });
}

export async function checkAndroidProject(sourceDirectory: string): Promise<void> {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(sourceDirectory, 'main/AndroidManifest.xml'),
  );
  const {
    $: attributes,
    activity = [],
    receiver = [],
  } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

  assert.equal(attributes['android:allowBackup'], 'false', 'android:allowBackup is not "false"');
  // These rules include shared preferences only, so neither the database nor any file is transferred.
  assert.equal(
    attributes['android:dataExtractionRules'],
    '@xml/secure_store_data_extraction_rules',
  );

  const intentFilters = [...activity, ...receiver].flatMap(describeIntentFilters);
  for (const expectedFilter of EXPECTED_INTENT_FILTERS) {
    assert.ok(intentFilters.includes(expectedFilter), `Missing intent filter "${expectedFilter}"`);
  }

  const noHistoryActivityNames = activity
    .filter(({ $ }) => $['android:noHistory'] === 'true')
    .map(({ $ }) => $['android:name']);
  assert.deepEqual(noHistoryActivityNames, ['.WidgetConfigurationActivity']);

  const widgetProvider = readFileSync(
    path.join(sourceDirectory, 'main/res/xml/widgetprovider_notes.xml'),
    'utf8',
  );
  assert.match(widgetProvider, /android:configure="app\.fernfold\.WidgetConfigurationActivity"/);
}
