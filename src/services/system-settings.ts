export interface SystemSettings {
  openAppSettings(): Promise<void>
  openSubscriptionSettings(): Promise<void>
}
