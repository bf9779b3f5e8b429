import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native'
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack'
import type { ReactNode } from 'react'

import { CaptureScreen } from '@/pages/capture/CaptureScreen'
import { useResumeImport } from '@/pages/capture/use-resume-import'
import { EditDocumentScreen } from '@/pages/document-form/EditDocumentScreen'
import { DocumentScreen } from '@/pages/document-view/DocumentScreen'
import { SideViewerScreen } from '@/pages/document-view/SideViewerScreen'
import { PrivacyScreen } from '@/pages/legal/PrivacyScreen'
import { TermsScreen } from '@/pages/legal/TermsScreen'
import { TabBar } from '@/pages/navigation/TabBar'
import { useResumeNavigation } from '@/pages/navigation/use-resume-navigation'
import { PaywallScreen } from '@/pages/paywall/PaywallScreen'
import { SettingsScreen } from '@/pages/settings/SettingsScreen'
import { ShareScreen } from '@/pages/share/ShareScreen'
import { WalletScreen } from '@/pages/wallet/WalletScreen'
import { usePalette } from '@/theme/ThemeScope'

import type { RootStackParamList, TabParamList } from './route-types'

const Stack = createNativeStackNavigator<RootStackParamList>()
const Tab = createBottomTabNavigator<TabParamList>()

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // On iOS 26 the back swipe otherwise starts anywhere, and competes with drags in the editors.
  fullScreenGestureEnabled: false,
}

// No screen is a native modal: iOS would show it above the sheets, the toasts and the lock.
const FLOW_OPTIONS: NativeStackNavigationOptions = { animation: 'fade_from_bottom' }

function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name='Wallet' component={WalletScreen} />
      <Tab.Screen name='Settings' component={SettingsScreen} />
    </Tab.Navigator>
  )
}

export function Routes(): ReactNode {
  const { background } = usePalette()
  const navigationRef = useNavigationContainerRef<RootStackParamList>()
  useResumeNavigation(navigationRef)
  useResumeImport(navigationRef)

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name='Tabs' component={Tabs} />
        <Stack.Screen name='Capture' component={CaptureScreen} options={FLOW_OPTIONS} />
        <Stack.Screen name='Document' component={DocumentScreen} />
        <Stack.Screen name='EditDocument' component={EditDocumentScreen} />
        <Stack.Screen
          name='SideViewer'
          component={SideViewerScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name='Share' component={ShareScreen} options={FLOW_OPTIONS} />
        <Stack.Screen name='Paywall' component={PaywallScreen} options={FLOW_OPTIONS} />
        <Stack.Screen name='Privacy' component={PrivacyScreen} />
        <Stack.Screen name='Terms' component={TermsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
