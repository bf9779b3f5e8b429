/** `requestable`: the system will show its prompt. `denied`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied'

export interface Permission {
  getPermissionStatus(): Promise<PermissionStatus>
  requestPermission(): Promise<PermissionStatus>
}
