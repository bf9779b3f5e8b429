/** `unavailable`: the phone has no passcode, and so no biometrics either. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'unavailable'

export interface Authentication {
  /** Shows the biometric prompt, with the device passcode as its fallback. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>
}
