import { getLocales, type Locale } from 'expo-localization';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

export interface LanguageOptions {
  readonly lang: string;
  readonly requiresOnDeviceRecognition: boolean;
}

// For languages with several recognizer locales, when none has the device's region.
const DEFAULT_LOCALE_TAGS = [
  'de-DE',
  'en-US',
  'es-ES',
  'fr-FR',
  'it-IT',
  'nl-NL',
  'pt-BR',
  'zh-CN',
];

async function getInstalledLocaleTags(): Promise<string[]> {
  try {
    const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
    return installedLocales;
  } catch {
    // Some Android recognizers reject this query and still recognize speech.
    return [];
  }
}

function findClosestLocaleTag(localeTags: string[], locale: Locale): string | undefined {
  const sameLanguageTags = localeTags.filter((tag) => tag.split('-')[0] === locale.languageCode);
  const preferredTags = [
    locale.languageTag,
    `${locale.languageCode}-${locale.regionCode}`,
    ...DEFAULT_LOCALE_TAGS,
  ];
  return preferredTags.find((tag) => sameLanguageTags.includes(tag)) ?? sameLanguageTags[0];
}

/**
 * iOS accepts only the exact tags that it lists. It lists all of them as installed, and the library
 * applies requiresOnDeviceRecognition there only when the locale supports it.
 */
export async function getLanguageOptions(): Promise<LanguageOptions> {
  const [deviceLocale] = getLocales();
  const installedTag = findClosestLocaleTag(await getInstalledLocaleTags(), deviceLocale);
  return {
    lang: installedTag ?? deviceLocale.languageTag,
    requiresOnDeviceRecognition: installedTag !== undefined,
  };
}
