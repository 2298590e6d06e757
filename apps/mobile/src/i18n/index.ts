import { describeRefusal, type Language, languages, Refusal } from '@tackle/core';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import { usePreferences } from '@/platform/preferences';
import { formatDate, formatDateTime } from './dates';
import { strings } from './strings';

type Bilingual = Record<Language, string>;
type InEnglish<Tree> = Tree extends Bilingual ? Tree['en'] : { [Key in keyof Tree]: InEnglish<Tree[Key]> };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: InEnglish<typeof strings> };
  }
}

function translationOf(tree: object, language: Language): object | string {
  const text = (tree as Partial<Bilingual>)[language];
  if (typeof text === 'string') return text;
  return Object.fromEntries(Object.entries(tree).map(([key, branch]) => [key, translationOf(branch, language)]));
}

const deviceLanguage = findBestLanguageTag(languages)?.languageTag ?? 'th';

void i18next.use(initReactI18next).init({
  lng: deviceLanguage,
  fallbackLng: false,
  initAsync: false,
  resources: Object.fromEntries(
    languages.map((language) => [language, { translation: translationOf(strings, language) }]),
  ),
  // React shows text as text.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(({ language = deviceLanguage }) => {
  if (language !== i18next.language) void i18next.changeLanguage(language);
});

export function useText() {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return {
    t,
    language,
    date: (timeMs: number) => formatDate(timeMs, language),
    dateTime: (timeMs: number) => formatDateTime(timeMs, language),
    /** Anything but a refusal means that no answer came. */
    errorText: (error: unknown) =>
      error instanceof Refusal ? describeRefusal(error.code, language) : t('common.noConnection'),
  };
}
