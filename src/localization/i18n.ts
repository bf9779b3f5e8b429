// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules'

import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import ads from './en/ads.json'
import capture from './en/capture.json'
import common from './en/common.json'
import cornerEditor from './en/corner-editor.json'
import documentForm from './en/document-form.json'
import documentView from './en/document-view.json'
import legal from './en/legal.json'
import lock from './en/lock.json'
import paywall from './en/paywall.json'
import reminders from './en/reminders.json'
import scanner from './en/scanner.json'
import settings from './en/settings.json'
import share from './en/share.json'
import wallet from './en/wallet.json'

const translation = {
  ads,
  capture,
  common,
  cornerEditor,
  documentForm,
  documentView,
  legal,
  lock,
  paywall,
  reminders,
  scanner,
  settings,
  share,
  wallet,
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation }
  }
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders no HTML, so there is nothing to escape.
  interpolation: { escapeValue: false },
})
