import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withMainActivity,
} from 'expo/config-plugins';

const KOTLIN_IMPORTS = [
  'android.content.Intent',
  'android.net.Uri',
  'android.os.Parcelable',
  'android.os.PersistableBundle',
];

const ON_CREATE_STATEMENTS = `    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) {
      setIntent(Intent(this, MainActivity::class.java).setAction(Intent.ACTION_MAIN))
    }
    convertShortcutToLink(intent)`;

const ACTIVITY_METHODS = `  override fun onNewIntent(intent: Intent) {
    convertShortcutToLink(intent)
    super.onNewIntent(intent)
  }

  @Suppress("DEPRECATION")
  private fun convertShortcutToLink(launchIntent: Intent) {
    if (launchIntent.action != "expo.modules.quickactions.SHORTCUT") return
    val shortcut = launchIntent.getParcelableExtra<Parcelable>("shortcut_data") as? PersistableBundle
    val url = shortcut?.getPersistableBundle("params")?.getString("url") ?: return
    launchIntent.setAction(Intent.ACTION_VIEW).setData(Uri.parse(url))
  }
`;

/**
 * Makes MainActivity deliver each share, link and shortcut exactly once.
 *
 * Android passes the original intent again when it restores the activity or relaunches it from
 * Recents, so that intent is discarded. expo-quick-actions reads the launching shortcut only when
 * the JS runtime starts, which a widget update may have done long before, so a shortcut is
 * converted to a deep link.
 */
export const withLaunchIntentHandling: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    let source = AndroidConfig.CodeMod.addImports(
      modConfig.modResults.contents,
      KOTLIN_IMPORTS,
      false,
    );
    source = CodeGenerator.mergeContents({
      src: source,
      newSrc: ON_CREATE_STATEMENTS,
      tag: 'fernfold-launch-intent',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    source = CodeGenerator.mergeContents({
      src: source,
      newSrc: ACTIVITY_METHODS,
      tag: 'fernfold-shortcut-link',
      anchor: /^class MainActivity/,
      offset: 1,
      comment: '  //',
    }).contents;
    modConfig.modResults.contents = source;
    return modConfig;
  });
