import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'

import { Notice } from '@/ui/Notice'

import { NOTICE_STYLES, type NoticeOutcome } from '../store-outcomes'

export function OutcomeNotice({ outcome }: { outcome: NoticeOutcome }): ReactNode {
  const { t } = useTranslation()
  const { title, message } = t(`paywall.outcomes.${outcome}`, { returnObjects: true })
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`)
  }, [message, title])

  return <Notice {...NOTICE_STYLES[outcome]} title={title} message={message} />
}
