export interface ScreenPrivacy {
  /** While enabled, the app switcher shows none of the app's content. */
  setProtectionEnabled(isEnabled: boolean): Promise<void>
}
