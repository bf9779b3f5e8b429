import { useNavigation } from '@react-navigation/native'
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { canAddDocument } from '@/domain/document-limit'
import { AdBanner } from '@/pages/ads/AdBanner'
import { CaptureSourceSheet } from '@/pages/components/CaptureSourceSheet'
import { ProEndedNotice } from '@/pages/paywall/ProEndedNotice'
import { useRequirePro } from '@/pages/paywall/use-require-pro'
import type { CaptureSource, RootNavigation } from '@/route-types'
import { useDocumentStore, useIsPro } from '@/store/stores-context'
import { IconButton } from '@/ui/IconButton'
import { Screen } from '@/ui/Screen'
import { LargeTitleHeader } from '@/ui/ScreenHeader'

import { DocumentList } from './components/DocumentList'
import { EmptyWallet } from './components/EmptyWallet'
import { UnreadableNotice } from './components/UnreadableNotice'

export function WalletScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation<RootNavigation>()
  const documentCount = useDocumentStore(state => state.documents.length)
  const lastAddedId = useDocumentStore(state => state.documents.at(-1)?.id)
  const isPro = useIsPro()
  const requirePro = useRequirePro()
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false)

  function openAddSheet(): void {
    if (canAddDocument(documentCount, isPro)) setIsAddSheetOpen(true)
    else requirePro('documentLimit', () => setIsAddSheetOpen(true))
  }

  function startCapture(source: CaptureSource): void {
    setIsAddSheetOpen(false)
    navigation.navigate('Capture', { source })
  }

  const addButton = (
    <IconButton
      icon={PlusIcon}
      label={t('wallet.addDocument')}
      variant='primary'
      onPress={openAddSheet}
    />
  )
  const notices = (
    <>
      <UnreadableNotice />
      <ProEndedNotice />
    </>
  )
  return (
    <Screen>
      <LargeTitleHeader title={t('common.tabs.Wallet')} action={addButton} />
      {documentCount === 0 ? (
        <EmptyWallet notices={notices} onAdd={startCapture} />
      ) : (
        <>
          {/* The key clears a search that would hide a new document. */}
          <DocumentList key={lastAddedId} notices={notices} />
          <AdBanner />
        </>
      )}
      <CaptureSourceSheet
        isOpen={isAddSheetOpen}
        title={t('wallet.addTitle')}
        onSelect={startCapture}
        onClose={() => setIsAddSheetOpen(false)}
      />
    </Screen>
  )
}
