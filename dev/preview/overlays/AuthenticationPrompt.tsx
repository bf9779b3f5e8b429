import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import type { ServicesProps } from '../services-props'
import { SystemSheet } from './SystemSheet'

export function AuthenticationPrompt({ services }: ServicesProps): ReactNode {
  const prompt = useStore(services.authentication.state, state => state.prompt)
  if (!prompt) return null
  const actions = (
    <>
      <button onClick={() => prompt.resolve('cancelled')}>Cancel</button>
      <button onClick={() => prompt.resolve('failed')}>Fail</button>
      <button onClick={() => prompt.resolve('success')}>Authenticate</button>
    </>
  )
  return (
    <SystemSheet title={prompt.message} actions={actions}>
      Face, fingerprint or passcode
    </SystemSheet>
  )
}
