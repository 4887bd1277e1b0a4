import { createInstance, type i18n } from 'i18next';

import { english } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would show entities to the user.
    interpolation: { escapeValue: false },
  });
  // `{{length, noBreak}}` keeps a number and its unit on one line.
  instance.services.formatter?.add('noBreak', (value: string) => value.replaceAll(' ', '\u00A0'));
  return instance;
}
