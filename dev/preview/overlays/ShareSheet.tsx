import { type ReactNode, useEffect, useMemo } from 'react'
import { useStore } from 'zustand'

import type { ServicesProps } from '../services-props'
import { SystemSheet } from './SystemSheet'

const BYTES_PER_KILOBYTE = 1000

/** Shows the exported file itself, and lets it be downloaded. */
export function ShareSheet({ services }: ServicesProps): ReactNode {
  const sheet = useStore(services.sharing.state, state => state.sheet)
  const fileUrl = useMemo(
    () =>
      sheet && URL.createObjectURL(new Blob([sheet.file.bytes.slice()], { type: sheet.mimeType })),
    [sheet],
  )
  useEffect(() => {
    if (fileUrl) return () => URL.revokeObjectURL(fileUrl)
  }, [fileUrl])

  if (!sheet || !fileUrl) return null
  const { fileName, bytes } = sheet.file
  const actions = (
    <>
      <button onClick={() => sheet.close()}>Close</button>
      <a href={fileUrl} download={fileName}>
        Download
      </a>
    </>
  )
  return (
    <SystemSheet title={fileName} actions={actions}>
      {sheet.mimeType === 'application/pdf' ? (
        <iframe
          title='Exported file'
          src={`${fileUrl}#toolbar=0&view=Fit`}
          width='100%'
          height={480}
        />
      ) : (
        <img alt='Exported file' src={fileUrl} />
      )}
      <p>{Math.round(bytes.length / BYTES_PER_KILOBYTE)} kB</p>
    </SystemSheet>
  )
}
