import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { type ReactNode, useRef, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import {
  type DocumentDetails,
  getDocumentSides,
  getFormatForType,
  type WalletDocument,
} from '@/domain/document'
import { convertStoredSides } from '@/imaging/convert-stored-sides'
import { DocumentNotFound } from '@/pages/components/DocumentNotFound'
import { useSideUri } from '@/pages/use-side-uri'
import type { RootNavigation, RootScreenProps } from '@/route-types'
import { useServices } from '@/services/services-context'
import { useDocument, useDocumentStore } from '@/store/stores-context'
import { ConfirmSheet } from '@/ui/ConfirmSheet'

import { DocumentForm } from './DocumentForm'
import { useDocumentForm } from './use-document-form'

function DocumentEditor({ document }: { document: WalletDocument }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation<RootNavigation>()
  const { imageFiles } = useServices()
  const updateDocument = useDocumentStore(state => state.updateDocument)
  const form = useDocumentForm(document)
  const format = getFormatForType(useWatch({ control: form.control, name: 'type' }))
  const sideUris = { front: useSideUri(document.front), back: useSideUri(document.back) }
  const hasSavedRef = useRef(false)
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  usePreventRemove(form.formState.isDirty, ({ data }) => {
    if (hasSavedRef.current) navigation.dispatch(data.action)
    else setBlockedAction(data.action)
  })

  async function saveDetails(details: DocumentDetails): Promise<void> {
    const sides = await convertStoredSides(imageFiles, document, getFormatForType(details.type))
    updateDocument(document.id, details, sides)
    hasSavedRef.current = true
    navigation.goBack()
  }

  return (
    <>
      <DocumentForm
        form={form}
        title={t('documentForm.editTitle')}
        sides={getDocumentSides(document).map(({ name, orientation }) => ({
          name,
          uri: sideUris[name],
          layout: { format, orientation },
        }))}
        onSubmit={saveDetails}
        onBack={navigation.goBack}
      />
      <ConfirmSheet
        isOpen={blockedAction !== null}
        title={t('documentForm.discard.title')}
        message={t('documentForm.discard.message')}
        confirmLabel={t('documentForm.discard.confirm')}
        cancelLabel={t('documentForm.discard.cancel')}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    </>
  )
}

export function EditDocumentScreen({ route }: RootScreenProps<'EditDocument'>): ReactNode {
  const document = useDocument(route.params.documentId)
  return document ? <DocumentEditor document={document} /> : <DocumentNotFound />
}
