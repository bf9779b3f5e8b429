import { type RefObject, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { PaperSize } from '@/domain/paper-size'
import type { ExportRequest, SharePurpose } from '@/domain/share-job'
import type { StampedSide } from '@/imaging/stamped-side'
import { useRewardedAd } from '@/pages/ads/use-rewarded-ad'
import { useRecordError, useStores } from '@/store/stores-context'
import { showToast } from '@/ui/Toast'

import { createExportFile } from './create-export-file'
import { useShareJob } from './share-job-context'

export interface StampedCopy {
  documentId: string
  purpose: SharePurpose
  stampDate: string
  /** Null while they render. */
  stampedSides: readonly StampedSide[] | null
}

type ExportTarget = Pick<ExportRequest, 'format' | 'sideName'>

interface ShareCopyState {
  /** Set from the press until the share sheet closes. */
  pendingTarget: ExportTarget | null
  /** Opens the share sheet. For a PDF, a free user first has to earn the job's reward. */
  shareCopy(target: ExportTarget): Promise<void>
}

/** Returns a function that resolves to whether a PDF may be made, after an ad if one is due. */
function useRequestPdfAccess(): () => Promise<boolean> {
  const { t } = useTranslation()
  const { entitlementStore } = useStores()
  const watchAd = useRewardedAd()
  const hasPdfReward = useShareJob(job => job.hasPdfReward)
  const grantPdfReward = useShareJob(job => job.grantPdfReward)

  return async () => {
    // Read from the store: after a purchase, this closure is older than the entitlement.
    if (entitlementStore.getState().isPro || hasPdfReward) return true
    switch (await watchAd()) {
      case 'rewarded':
        grantPdfReward()
        return true
      case 'closedEarly':
        showToast('info', t('share.format.adClosedTitle'), t('share.format.adClosedMessage'))
        return false
      case 'unavailable':
        showToast('error', t('share.format.adUnavailable'))
        return false
    }
  }
}

function useIsMountedRef(): RefObject<boolean> {
  const isMountedRef = useRef(false)
  useEffect(() => {
    isMountedRef.current = true
    return () => {
      isMountedRef.current = false
    }
  }, [])
  return isMountedRef
}

export function useShareCopy(
  { documentId, purpose, stampDate, stampedSides }: StampedCopy,
  paperSize: PaperSize,
): ShareCopyState {
  const { t } = useTranslation()
  const { exportStore } = useStores()
  const recordError = useRecordError()
  const requestPdfAccess = useRequestPdfAccess()
  const markShared = useShareJob(job => job.markShared)
  const [pendingTarget, setPendingTarget] = useState<ExportTarget | null>(null)
  const isSharingRef = useRef(false)
  const isMountedRef = useIsMountedRef()

  async function shareCopy(target: ExportTarget): Promise<void> {
    if (!stampedSides || isSharingRef.current) return
    isSharingRef.current = true
    setPendingTarget(target)
    try {
      if (target.format === 'pdf' && !(await requestPdfAccess())) return
      const request = { purpose, stampDate, ...target }
      const file = await createExportFile(stampedSides, request, paperSize)
      // A user who left the step in the meantime may have added redactions that `file` lacks.
      if (!isMountedRef.current) return
      await exportStore.getState().shareExport(documentId, file)
      markShared()
    } catch (error) {
      recordError('shareCopy', error)
      showToast('error', t('share.format.failedTitle'), t('share.format.failedMessage'))
    } finally {
      isSharingRef.current = false
      setPendingTarget(null)
    }
  }

  return { pendingTarget, shareCopy }
}
