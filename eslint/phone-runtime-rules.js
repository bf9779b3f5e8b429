const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource']
const BROWSER_AND_NODE_GLOBALS = [
  'window',
  'document',
  'navigator',
  'localStorage',
  'crypto',
  'WebAssembly',
  'Buffer',
  'process',
]
const NETWORK_METHODS = ['downloadFileAsync', 'createDownloadTask', 'uploadAsync', 'sendBeacon']
const INTL_APIS_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]
const METHODS_MISSING_IN_HERMES = ['toSorted', 'groupBy', 'withResolvers']

/** Rejects network access, and APIs that work in Node and browsers but not on a phone. */
const phoneRuntimeRules = {
  'no-console': 'error',
  'no-restricted-globals': [
    'error',
    ...NETWORK_GLOBALS.map(name => ({ name, message: 'The app makes no network requests.' })),
    ...BROWSER_AND_NODE_GLOBALS.map(name => ({ name, message: 'Not available on Hermes.' })),
    { name: '__DEV__', message: 'Pass a different service from a dev/ entry instead.' },
  ],
  'no-restricted-properties': [
    'error',
    ...NETWORK_METHODS.map(property => ({
      property,
      message: 'The app makes no network requests.',
    })),
    ...INTL_APIS_MISSING_IN_HERMES.map(property => ({
      object: 'Intl',
      property,
      message: 'Not available on Hermes.',
    })),
    ...METHODS_MISSING_IN_HERMES.map(property => ({
      property,
      message: 'Not available on Hermes.',
    })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'ImportDeclaration[source.value="expo/fetch"]',
      message: 'The app makes no network requests.',
    },
    {
      selector: 'BinaryExpression > Literal[value="web"]',
      message: 'src/ has no browser branches. Pass a different service from a dev/ entry instead.',
    },
  ],
}

module.exports = { phoneRuntimeRules }
