import { FlashList } from '@shopify/flash-list'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Pressable, View } from 'react-native'

import { createCountryIndex, getCountryName, searchCountries } from '@/localization/countries'
import { useServices } from '@/services/services-context'
import { Badge } from '@/ui/Badge'
import { RadioMark } from '@/ui/RadioMark'
import { SearchField } from '@/ui/SearchField'
import { Text } from '@/ui/Text'
import { useScrollReset } from '@/ui/use-scroll-reset'

interface CountryListProps {
  selectedCode: string | null
  /** Null stands for "No country". */
  onSelect(code: string | null): void
}

function CountryRow({
  code,
  selectedCode,
  onSelect,
}: CountryListProps & { code: string | null }): ReactNode {
  const { t } = useTranslation()
  const name = code === null ? t('documentForm.country.none') : getCountryName(code)
  const isSelected = code === selectedCode
  return (
    <Pressable
      role='radio'
      aria-label={name}
      aria-checked={isSelected}
      onPress={() => onSelect(code)}
      className='min-h-12 flex-row items-center gap-3 py-2 active:opacity-60'
    >
      <Badge
        label={code ?? '–'}
        tone={isSelected ? 'primary' : 'neutral'}
        className='min-w-11 items-center'
      />
      <Text className='flex-1'>{name}</Text>
      {isSelected && <RadioMark isSelected />}
    </Pressable>
  )
}

/** Without a query, it starts with "No country", the selected country and the phone's region. */
export function CountryList({ selectedCode, onSelect }: CountryListProps): ReactNode {
  const { t } = useTranslation()
  const { region } = useServices()
  const [index] = useState(createCountryIndex)
  const [suggestedCodes] = useState(() => [selectedCode, region.getRegionCode()])
  const [query, setQuery] = useState('')
  const listRef = useScrollReset<string | null>(query)

  const matches = searchCountries(index, query)
  const suggestions = matches.filter(code => suggestedCodes.includes(code))
  const codes = query.trim() === '' ? [...new Set([null, ...suggestions, ...matches])] : matches

  return (
    <View className='flex-1 gap-2 pt-1'>
      <SearchField label={t('documentForm.country.search')} query={query} onChange={setQuery} />
      <FlashList
        ref={listRef}
        data={codes}
        keyExtractor={code => code ?? 'none'}
        renderItem={({ item }) => (
          <CountryRow code={item} selectedCode={selectedCode} onSelect={onSelect} />
        )}
        ListEmptyComponent={
          <Text color='muted' className='px-6 py-8 text-center'>
            {t('documentForm.country.noResults')}
          </Text>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps='handled'
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </View>
  )
}
