import type { ReactNode } from 'react'

import { loadDocuments } from '@/store/document-repository'

import { reinstallApp, restartApp } from '../phone-state'
import type { ServicesProps } from '../services-props'
import { CheckboxControl, ControlSection } from './controls'

export function StorageControls({
  services: { imageFiles, keyValueStorage },
}: ServicesProps): ReactNode {
  function corruptImages(): void {
    for (const fileName of imageFiles.listFileNames())
      imageFiles.writeFile(fileName, new Uint8Array(16))
    void restartApp()
  }

  async function truncateBackImages(): Promise<void> {
    for (const { back } of loadDocuments({ imageFiles, keyValueStorage }).documents) {
      if (!back) continue
      const bytes = await imageFiles.readFile(back.fileName)
      imageFiles.writeFile(back.fileName, bytes.slice(0, bytes.length / 2))
    }
    await restartApp()
  }

  function addUnreadableRecord(): void {
    keyValueStorage.setValue(`document:${crypto.randomUUID()}`, '{"schemaVersion":')
    void restartApp()
  }

  return (
    <ControlSection title='Storage' isInitiallyOpen>
      <button onClick={() => reinstallApp('empty')}>Fresh install</button>
      <button onClick={() => reinstallApp('small')}>Sample wallet</button>
      <button onClick={() => reinstallApp('large')}>Larger sample wallet</button>
      <button onClick={() => reinstallApp('longest')}>Wallet with the longest values</button>
      <button onClick={corruptImages}>Corrupt the image files</button>
      <button onClick={truncateBackImages}>Truncate the back images</button>
      <button onClick={addUnreadableRecord}>Add an unreadable record</button>
      <CheckboxControl label='Disk full' state={imageFiles.state} field='isDiskFull' />
      <CheckboxControl
        label='Disk full for records'
        state={keyValueStorage.state}
        field='isDiskFull'
      />
    </ControlSection>
  )
}
