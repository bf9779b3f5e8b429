import type { Ads } from './ads'
import type { AppState } from './app-state'
import type { Authentication } from './authentication'
import type { BackButton } from './back-button'
import type { Billing } from './billing'
import type { Camera } from './camera'
import type { CardScanner } from './card-scanner'
import type { Clock } from './clock'
import type { DatePicker } from './date-picker'
import type { ExportFiles } from './export-files'
import type { FileStorage } from './file-storage'
import type { FontFiles } from './font-files'
import type { KeyValueStorage } from './key-value-storage'
import type { Network } from './network'
import type { Notifications } from './notifications'
import type { PhotoPicker } from './photo-picker'
import type { Region } from './region'
import type { ScreenPrivacy } from './screen-privacy'
import type { Sharing } from './sharing'
import type { SystemSettings } from './system-settings'

/** Everything that differs between a phone, a test and the preview. */
export interface Services {
  ads: Ads
  appState: AppState
  authentication: Authentication
  backButton: BackButton
  billing: Billing
  camera: Camera
  cardScanner: CardScanner
  clock: Clock
  datePicker: DatePicker
  /** Temporary stamped copies, for the share sheet. */
  exportFiles: ExportFiles
  fontFiles: FontFiles
  /** The stored sides of the documents. */
  imageFiles: FileStorage
  keyValueStorage: KeyValueStorage
  network: Network
  notifications: Notifications
  photoPicker: PhotoPicker
  region: Region
  screenPrivacy: ScreenPrivacy
  sharing: Sharing
  systemSettings: SystemSettings
}
