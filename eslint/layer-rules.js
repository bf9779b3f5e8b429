const DEVELOPMENT_CODE = {
  regex: '^(@|(\\.\\./)+)(dev|test)/',
  message: 'Production code must not import dev/ or test/.',
}
const NATIVE_MODULES = {
  regex: '^(@|(\\.\\./)+)modules/',
  message: 'Only src/platform imports modules/.',
}
const UI_FRAMEWORKS = {
  regex: '^(react|expo|@expo|@react-n|@shopify|nativewind)',
  message: 'src/domain imports no React, React Native or Expo.',
}
const BARREL_PACKAGES = {
  regex: '^(phosphor-react-native|@expo-google-fonts/noto-sans|date-fns)$',
  allowTypeImports: true,
  message: 'Import one icon, font weight or function by its path: Metro bundles the whole index.',
}

function forbidLayers(...layerNames) {
  return {
    regex: `^(@/|\\./|(\\.\\./)+)(${layerNames.join('|')})(/|$)`,
    message: 'Imports go one way: pages → store, ui, imaging → services, domain.',
  }
}

function createLayerRule(filePattern, patterns) {
  return {
    files: [filePattern],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, BARREL_PACKAGES, ...patterns] },
      ],
    },
  }
}

// A later entry replaces the earlier ones for the files that it matches.
const layerRules = [
  createLayerRule('src/**', [NATIVE_MODULES, forbidLayers('platform')]),
  createLayerRule('src/main.tsx', [NATIVE_MODULES]),
  createLayerRule('src/platform/**', [forbidLayers('pages', 'store', 'imaging')]),
  createLayerRule('src/store/**', [NATIVE_MODULES, forbidLayers('platform', 'pages', 'ui')]),
  createLayerRule('src/{ui,theme,localization}/**', [
    NATIVE_MODULES,
    forbidLayers('platform', 'pages', 'store', 'imaging'),
  ]),
  createLayerRule('src/imaging/**', [
    NATIVE_MODULES,
    forbidLayers('platform', 'pages', 'store', 'ui'),
  ]),
  createLayerRule('src/services/**', [
    NATIVE_MODULES,
    forbidLayers('platform', 'pages', 'store', 'ui', 'imaging'),
  ]),
  createLayerRule('src/domain/**', [
    NATIVE_MODULES,
    UI_FRAMEWORKS,
    forbidLayers(
      'platform',
      'pages',
      'store',
      'ui',
      'imaging',
      'services',
      'theme',
      'localization',
    ),
  ]),
]

module.exports = { layerRules }
