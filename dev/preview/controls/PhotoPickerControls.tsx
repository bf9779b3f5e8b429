import { type FakePhotoPicker, PHOTO_DOWNLOAD_BEHAVIORS } from '@dev/fakes/fake-photo-picker'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { ControlSection, SelectControl } from './controls'

export function PhotoPickerControls({ photoPicker }: { photoPicker: FakePhotoPicker }): ReactNode {
  const cachedFileCount = useStore(photoPicker.state, state => state.cachedFiles.size)
  return (
    <ControlSection title='Photo library'>
      <SelectControl
        label='Photo download'
        state={photoPicker.state}
        field='downloadBehavior'
        options={PHOTO_DOWNLOAD_BEHAVIORS}
      />
      <label>
        Photo copies in the cache
        <output>{cachedFileCount}</output>
      </label>
    </ControlSection>
  )
}
