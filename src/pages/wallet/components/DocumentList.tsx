import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { type ReactNode, useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import type { WalletDocument } from '@/domain/document'
import { getExpiringNext, sortDocuments } from '@/domain/document-order'
import { createSearchIndex, searchDocuments } from '@/domain/document-search'
import { useToday } from '@/pages/use-today'
import type { RootNavigation } from '@/route-types'
import { useDocumentStore } from '@/store/stores-context'
import { SearchField } from '@/ui/SearchField'
import { useScrollReset } from '@/ui/use-scroll-reset'

import { DocumentRow } from './DocumentRow'
import { ExpiringNext } from './ExpiringNext'
import { NoResults } from './NoResults'
import { SectionHeader } from './SectionHeader'

/** The search field, and below it the scrolling `notices`, "Expiring next" and documents. */
export function DocumentList({ notices }: { notices: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation<RootNavigation>()
  const documents = useDocumentStore(state => state.documents)
  const today = useToday()
  const [query, setQuery] = useState('')
  const listRef = useScrollReset<WalletDocument>(query)

  const sortedDocuments = useMemo(() => sortDocuments(documents, today), [documents, today])
  const searchIndex = useMemo(() => createSearchIndex(sortedDocuments), [sortedDocuments])
  const matches = useMemo(() => searchDocuments(searchIndex, query), [searchIndex, query])
  const isSearching = query.trim() !== ''
  const expiringNext = isSearching ? [] : getExpiringNext(sortedDocuments, today)

  const openDocument = useCallback(
    (documentId: string) => {
      Keyboard.dismiss()
      navigation.navigate('Document', { documentId })
    },
    [navigation],
  )

  // A stable function lets FlashList skip the rows that a keystroke leaves unchanged.
  const renderRow = useCallback(
    ({ item }: { item: WalletDocument }) => (
      <DocumentRow document={item} today={today} onOpen={openDocument} />
    ),
    [openDocument, today],
  )

  const header = (
    <View className='gap-3 px-4 pb-2.5 pt-1'>
      {notices}
      {expiringNext.length > 0 && (
        <ExpiringNext documents={expiringNext} today={today} onOpen={openDocument} />
      )}
      {matches.length > 0 && (
        <SectionHeader
          title={t(isSearching ? 'wallet.search.results' : 'wallet.allDocuments')}
          count={matches.length}
        />
      )}
    </View>
  )
  return (
    <View className='flex-1'>
      <View className='px-4 pb-2'>
        <SearchField label={t('wallet.search.label')} query={query} onChange={setQuery} />
      </View>
      <FlashList
        ref={listRef}
        data={matches}
        keyExtractor={document => document.id}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoResults onShowAll={() => setQuery('')} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps='handled'
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </View>
  )
}
