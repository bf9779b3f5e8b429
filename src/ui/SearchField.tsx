import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass'
import { XIcon } from 'phosphor-react-native/src/icons/X'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { TextInput } from './TextInput'

const MAX_QUERY_LENGTH = 200

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string
  query: string
  onChange(query: string): void
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className='min-h-[46px] flex-row items-center rounded-control bg-fill pl-3.5'>
      <Icon icon={MagnifyingGlassIcon} color='muted' size={20} />
      <TextInput
        role='searchbox'
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize='none'
        autoComplete='off'
        autoCorrect={false}
        enterKeyHint='search'
        className='px-2.5'
      />
      {query !== '' && (
        <IconButton
          icon={XIcon}
          label={t('wallet.search.clear')}
          variant='plain'
          onPress={() => onChange('')}
        />
      )}
    </View>
  )
}
