import { useNavigation } from '@react-navigation/native'
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree'
import { ExportIcon } from 'phosphor-react-native/src/icons/Export'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import type { WalletDocument } from '@/domain/document'
import type { SideName } from '@/domain/document-format'
import { DocumentNotFound } from '@/pages/components/DocumentNotFound'
import { useToday } from '@/pages/use-today'
import type { RootNavigation, RootScreenProps } from '@/route-types'
import { useDocument } from '@/store/stores-context'
import { Button } from '@/ui/Button'
import { IconButton } from '@/ui/IconButton'
import { Screen } from '@/ui/Screen'
import { ScreenFooter } from '@/ui/ScreenFooter'
import { ScreenHeader } from '@/ui/ScreenHeader'

import { ActionsSheet } from './components/ActionsSheet'
import { BackupNotice } from './components/BackupNotice'
import { DeleteSheet } from './components/DeleteSheet'
import { DetailsCard } from './components/DetailsCard'
import type { DocumentSheetProps } from './components/document-sheet-props'
import { ExpiryBanner } from './components/ExpiryBanner'
import { RemoveBackSheet } from './components/RemoveBackSheet'
import { ScanSideSheet } from './components/ScanSideSheet'
import { SideCarousel } from './components/SideCarousel'

type SheetName = 'actions' | 'scanSide' | 'removeBack' | 'delete'

function DocumentView({ document }: { document: WalletDocument }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation<RootNavigation>()
  const today = useToday()
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null)
  const [sideToScan, setSideToScan] = useState<SideName>('front')
  const documentId = document.id

  function editDetails(): void {
    setOpenSheetName(null)
    navigation.navigate('EditDocument', { documentId })
  }

  function openScanSheet(side: SideName): void {
    setSideToScan(side)
    setOpenSheetName('scanSide')
  }

  function getSheetProps(name: SheetName): DocumentSheetProps {
    return { document, isOpen: name === openSheetName, onClose: () => setOpenSheetName(null) }
  }

  const actionsButton = (
    <IconButton
      icon={DotsThreeIcon}
      label={t('documentView.moreActions')}
      onPress={() => setOpenSheetName('actions')}
    />
  )
  return (
    <Screen>
      <ScreenHeader title={document.title} onBack={navigation.goBack} action={actionsButton} />
      <ScrollView contentContainerClassName='gap-3 px-4 pb-2 pt-1'>
        <SideCarousel
          // Removing the back must also reset the scroll position.
          key={document.back ? 'two-sided' : 'one-sided'}
          document={document}
          onOpen={side => navigation.navigate('SideViewer', { documentId, side })}
          onScan={openScanSheet}
        />
        <BackupNotice />
        {document.expiryDate !== null && (
          <ExpiryBanner expiryDate={document.expiryDate} today={today} />
        )}
        <DetailsCard details={document} today={today} onEdit={editDetails} />
      </ScrollView>
      <ScreenFooter>
        <Button
          label={t('documentView.share')}
          icon={ExportIcon}
          onPress={() => navigation.navigate('Share', { documentId })}
        />
      </ScreenFooter>
      <ActionsSheet
        {...getSheetProps('actions')}
        onEdit={editDetails}
        onScan={openScanSheet}
        onRemoveBack={() => setOpenSheetName('removeBack')}
        onDelete={() => setOpenSheetName('delete')}
      />
      <ScanSideSheet {...getSheetProps('scanSide')} side={sideToScan} />
      <RemoveBackSheet {...getSheetProps('removeBack')} />
      <DeleteSheet {...getSheetProps('delete')} />
    </Screen>
  )
}

export function DocumentScreen({ route }: RootScreenProps<'Document'>): ReactNode {
  const document = useDocument(route.params.documentId)
  // A tapped reminder can change `documentId`. The key then closes sheets and masks the number.
  return document ? <DocumentView key={document.id} document={document} /> : <DocumentNotFound />
}
