import type { NavigatorScreenParams } from '@react-navigation/native'
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack'

import type { SideName } from '@/domain/document-format'
import type { PickedPhoto } from '@/services/photo-picker'

export type CaptureSource = 'camera' | 'import'

export type PaywallReason = 'documentLimit' | 'pdf' | 'lock' | 'reminders' | 'ad' | 'settings'

export type TabParamList = {
  Wallet: undefined
  Settings: undefined
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  /** Without `target` it creates a document; with it, it replaces or adds one side. */
  Capture: {
    source: CaptureSource
    target?: { documentId: string; side: SideName }
    /** A photo that was picked while Android had destroyed the activity. */
    pendingPhoto?: PickedPhoto
  }
  Document: { documentId: string }
  EditDocument: { documentId: string }
  SideViewer: { documentId: string; side: SideName }
  Share: { documentId: string }
  Paywall: { reason: PaywallReason }
  Privacy: undefined
  Terms: undefined
}

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>
