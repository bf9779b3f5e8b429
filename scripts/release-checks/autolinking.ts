import { runExpoCommand } from './expo-cli'

type Platform = 'android' | 'ios'

interface ExpoModulesOutput {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[]
}

interface ReactNativeConfigOutput {
  dependencies: Record<string, { name: string; platforms: { android?: { sourceDir: string } } }>
}

export interface AutolinkedLibrary {
  name: string
  /** Empty for the platform `ios`. */
  gradleProjectDirectories: string[]
}

function queryAutolinking<Output>(command: string, platform: Platform | 'apple'): Output {
  return JSON.parse(
    runExpoCommand('expo-modules-autolinking', [command, '--platform', platform, '--json']),
  )
}

/** Lists the Expo modules and the React Native libraries that a build for `platform` links. */
export function listAutolinkedLibraries(platform: Platform): AutolinkedLibrary[] {
  const { modules } = queryAutolinking<ExpoModulesOutput>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  )
  const { dependencies } = queryAutolinking<ReactNativeConfigOutput>(
    'react-native-config',
    platform,
  )
  return [
    ...modules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      gradleProjectDirectories: projects.map(project => project.sourceDir),
    })),
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      name,
      gradleProjectDirectories: platforms.android ? [platforms.android.sourceDir] : [],
    })),
  ]
}
