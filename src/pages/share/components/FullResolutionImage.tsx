import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

interface FullResolutionImageProps {
  uri: string
  onLoad?(): void
}

/** Fills its parent with an image that stays sharp when zoomed. No corner is cut off. */
export function FullResolutionImage({ uri, onLoad }: FullResolutionImageProps): ReactNode {
  return (
    <>
      <Image
        source={{ uri }}
        accessibilityLabel=''
        allowDownscaling={false}
        cachePolicy='memory'
        contentFit='fill'
        style={StyleSheet.absoluteFill}
        onLoad={onLoad}
      />
      <View className='absolute inset-0 border-[0.5px] border-foreground/20' />
    </>
  )
}
