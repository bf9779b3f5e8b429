import type { Unsubscribe } from './unsubscribe'

/** Android's system back button and back gesture. */
export interface BackButton {
  /** While subscribed, a press calls only the most recent `listener` and does not navigate. */
  interceptPress(listener: () => void): Unsubscribe
  /** Sends the app to the background, as a press on the first screen does. */
  exitApp(): void
}
