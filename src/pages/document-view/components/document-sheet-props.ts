import type { WalletDocument } from '@/domain/document'

export interface DocumentSheetProps {
  document: WalletDocument
  isOpen: boolean
  onClose(): void
}
