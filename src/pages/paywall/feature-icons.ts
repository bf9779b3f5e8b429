import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging'
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf'
import { FingerprintIcon } from 'phosphor-react-native/src/icons/Fingerprint'
import { InfinityIcon } from 'phosphor-react-native/src/icons/Infinity'

import type { ProFeature } from '@/domain/pro-features'
import type { IconComponent } from '@/ui/Icon'

export const FEATURE_ICONS: Record<ProFeature, IconComponent> = {
  documents: InfinityIcon,
  reminders: BellRingingIcon,
  lock: FingerprintIcon,
  pdf: FilePdfIcon,
}
