import type { FakePermission } from '@dev/fakes/fake-permission'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { SystemSheet } from './SystemSheet'

export function PermissionPrompt({
  title,
  permission,
}: {
  title: string
  permission: FakePermission
}): ReactNode {
  const answerPrompt = useStore(permission.state, state => state.answerPrompt)
  if (!answerPrompt) return null
  const actions = (
    <>
      <button onClick={() => answerPrompt('denied')}>Don’t allow</button>
      <button onClick={() => answerPrompt('granted')}>Allow</button>
    </>
  )
  return <SystemSheet title={title} actions={actions} />
}
