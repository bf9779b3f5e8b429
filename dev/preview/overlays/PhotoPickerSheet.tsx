import './photo-picker.css'

import type { FakePhotoPicker } from '@dev/fakes/fake-photo-picker'
import { SPECIMEN_PHOTO_ASSETS } from '@dev/specimens/specimen-assets'
import { SPECIMEN_PHOTO_NAMES, SPECIMEN_PHOTOS } from '@dev/specimens/specimen-catalog'
import { Asset } from 'expo-asset'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { readAssetBytes } from '../read-asset-bytes'
import { SystemSheet } from './SystemSheet'

export function PhotoPickerSheet({ photoPicker }: { photoPicker: FakePhotoPicker }): ReactNode {
  const prompt = useStore(photoPicker.state, state => state.prompt)
  if (!prompt) return null

  const selectFile = async (file: File | undefined): Promise<void> => {
    if (file) prompt.resolve(new Uint8Array(await file.arrayBuffer()))
  }

  const actions = (
    <>
      <button onClick={() => prompt.resolve(null)}>Cancel</button>
      <label>
        Choose a file
        <input type='file' hidden onChange={({ target }) => selectFile(target.files?.[0])} />
      </label>
    </>
  )
  return (
    <SystemSheet title='Photos' actions={actions}>
      <div className='photo-grid'>
        {SPECIMEN_PHOTO_NAMES.map(name => (
          <button
            key={name}
            onClick={() => readAssetBytes(SPECIMEN_PHOTO_ASSETS[name]).then(prompt.resolve)}
          >
            <img src={Asset.fromModule(SPECIMEN_PHOTO_ASSETS[name]).uri} alt='' />
            {SPECIMEN_PHOTOS[name].label}
          </button>
        ))}
      </div>
    </SystemSheet>
  )
}
