import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { compileModsAsync } from 'expo/config-plugins'

/** The parts of Expo's native template that the config plugins read. */
const TEMPLATE_FILES = {
  'android/app/src/main/AndroidManifest.xml':
    '<manifest><application android:name=".MainApplication" /></manifest>',
  'ios/Stampfold/AppDelegate.swift': `
    let delegate = ReactNativeDelegate()
    factory.startReactNative(withModuleName: "main", in: window, launchOptions: launchOptions)`,
}

/** Runs `plugin` on a temporary native project, and returns every file's text by relative path. */
export async function applyConfigPlugin(plugin, fileOverrides = {}) {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'stampfold-plugin-'))
  const resolvePath = filePath => path.join(projectRoot, filePath)
  try {
    for (const [filePath, text] of Object.entries({ ...TEMPLATE_FILES, ...fileOverrides })) {
      mkdirSync(path.dirname(resolvePath(filePath)), { recursive: true })
      writeFileSync(resolvePath(filePath), text)
    }
    await compileModsAsync(
      plugin({ name: 'Stampfold', slug: 'stampfold', _internal: { projectRoot } }),
      { projectRoot },
    )
    return Object.fromEntries(
      readdirSync(projectRoot, { recursive: true })
        .filter(filePath => statSync(resolvePath(filePath)).isFile())
        .map(filePath => [
          filePath.replaceAll(path.sep, '/'),
          readFileSync(resolvePath(filePath), 'utf8'),
        ]),
    )
  } finally {
    rmSync(projectRoot, { recursive: true })
  }
}
