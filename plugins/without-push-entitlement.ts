import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins'

/**
 * Removes the push entitlement that expo-notifications adds, since all reminders are local.
 * Mods run in reverse order, so app.json lists this plugin before expo-notifications.
 */
const withoutPushEntitlement: ConfigPlugin = config =>
  withEntitlementsPlist(config, modConfig => {
    delete modConfig.modResults['aps-environment']
    return modConfig
  })

export default withoutPushEntitlement
