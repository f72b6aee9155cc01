import { createInstance } from 'i18next';
import brewing from './en/brewing.json';
import common from './en/common.json';
import forms from './en/forms.json';
import settings from './en/settings.json';
import shelf from './en/shelf.json';

const en = { ...common, ...forms, ...brewing, ...shelf, ...settings };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Strings end up in Text, never in markup.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
