import type { NavigationContainerRef } from '@react-navigation/native'
import { useEffect } from 'react'

import type { RootStackParamList } from '@/route-types'
import { useServices } from '@/services/services-context'
import { useRecordError } from '@/store/stores-context'

/**
 * At launch, resumes an import that Android interrupted by destroying the activity. Otherwise it
 * deletes the copies of a photo that a crash may have left. A resumed import deletes them itself.
 */
export function useResumeImport(navigation: NavigationContainerRef<RootStackParamList>): void {
  const { photoPicker } = useServices()
  const recordError = useRecordError()

  useEffect(() => {
    async function resumeImport(): Promise<void> {
      const pendingPhoto = await photoPicker
        .getPendingPhoto()
        .catch(error => recordError('getPendingPhoto', error))
      if (pendingPhoto) navigation.navigate('Capture', { source: 'import', pendingPhoto })
      else await photoPicker.clearCache()
    }
    resumeImport().catch(error => recordError('resumeImport', error))
  }, [navigation, photoPicker, recordError])
}
