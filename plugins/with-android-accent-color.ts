import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins'

const { Colors, Styles } = AndroidConfig
const name = 'colorAccent'

/** Replaces AppCompat's teal in the date picker, the text cursor and the selection handles. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark },
) => {
  config = withAndroidColors(config, modConfig => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name, value: light })
    return modConfig
  })
  config = withAndroidColorsNight(config, modConfig => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name, value: dark })
    return modConfig
  })
  return withAndroidStyles(config, modConfig => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    })
    return modConfig
  })
}

export default withAndroidAccentColor
