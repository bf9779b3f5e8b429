import type { FakeServices } from '@dev/fakes/create-fake-services'
import { SPECIMEN_SIDE_ASSETS } from '@dev/specimens/specimen-assets'
import {
  SPECIMEN_DOCUMENTS,
  SPECIMEN_HOLDER,
  type SpecimenName,
  SPECIMENS,
} from '@dev/specimens/specimen-catalog'
import { addDays } from 'date-fns/addDays'

import { type DocumentDetails, type EncodedSide, MAX_FIELD_LENGTHS } from '@/domain/document'
import { formatLocalDate } from '@/domain/local-date'
import { createDocumentStore } from '@/store/document-store'
import { createSettingsStore } from '@/store/settings-store'

import { readAssetBytes } from './read-asset-bytes'

export const SAMPLE_WALLETS = ['empty', 'small', 'large', 'longest'] as const
export type SampleWallet = (typeof SAMPLE_WALLETS)[number]

interface SampleDocument {
  details: Pick<DocumentDetails, 'type' | 'title'> & Partial<DocumentDetails>
  /** Relative to the day of installation, so that every expiry state stays reachable. */
  daysUntilExpiry?: number
  front: SpecimenName
  back?: SpecimenName
}

const ID_CARD: SampleDocument = {
  details: { type: 'id_card', title: 'National ID', number: SPECIMEN_DOCUMENTS.idCard.number },
  daysUntilExpiry: 34,
  front: 'id-card-front',
  back: 'id-card-back',
}
const PASSPORT: SampleDocument = {
  details: { type: 'passport', title: 'My passport', number: SPECIMEN_DOCUMENTS.passport.number },
  daysUntilExpiry: 1575,
  front: 'passport-page',
}
const DRIVER_LICENSE: SampleDocument = {
  details: {
    type: 'driver_license',
    title: 'Driver’s license',
    number: SPECIMEN_DOCUMENTS.driverLicense.number,
  },
  daysUntilExpiry: 249,
  front: 'driver-license',
}
const MEMBERSHIP_CARD: SampleDocument = {
  details: {
    type: 'membership_card',
    title: 'Gym',
    number: SPECIMEN_DOCUMENTS.membershipCard.number,
  },
  daysUntilExpiry: -1,
  front: 'membership-card',
  back: 'membership-card-back',
}
const EMPLOYEE_BADGE: SampleDocument = {
  details: {
    type: 'employee_badge',
    title: 'Work badge',
    number: SPECIMEN_DOCUMENTS.employeeBadge.number,
  },
  front: 'employee-badge',
}

function extendToMaxLengths(sample: SampleDocument): SampleDocument {
  const details = {
    ...sample.details,
    title: sample.details.title.padEnd(MAX_FIELD_LENGTHS.title, ' with a much longer title'),
    holderName: SPECIMEN_HOLDER.fullName.padEnd(MAX_FIELD_LENGTHS.holderName, '-Spécimen Muster'),
    number: '12345678'.padStart(MAX_FIELD_LENGTHS.number, 'W'),
    notes: ''.padEnd(MAX_FIELD_LENGTHS.notes, 'Renew it at the town hall, and bring two photos. '),
    issueCountry: 'GS',
  }
  return { ...sample, details }
}

const SAMPLES_BY_WALLET: Record<SampleWallet, SampleDocument[]> = {
  empty: [],
  small: [ID_CARD, PASSPORT],
  large: [ID_CARD, PASSPORT, DRIVER_LICENSE, MEMBERSHIP_CARD, EMPLOYEE_BADGE],
  longest: [ID_CARD, PASSPORT].map(extendToMaxLengths),
}

async function readSide(name: SpecimenName): Promise<EncodedSide> {
  const jpegBytes = await readAssetBytes(SPECIMEN_SIDE_ASSETS[name])
  return { jpegBytes, orientation: SPECIMENS[name].layout.orientation }
}

export async function addSampleDocuments(
  services: FakeServices,
  wallet: SampleWallet,
): Promise<void> {
  const { createDocument } = createDocumentStore(services, () => true).getState()
  createSettingsStore(services)
    .getState()
    .updateSettings({ hasSeenBackupNotice: wallet !== 'empty' })
  const now = services.clock.getNow()
  for (const { details, daysUntilExpiry, front, back } of SAMPLES_BY_WALLET[wallet]) {
    const expiryDate =
      daysUntilExpiry === undefined ? null : formatLocalDate(addDays(now, daysUntilExpiry))
    createDocument(
      {
        holderName: SPECIMEN_HOLDER.fullName,
        number: null,
        issueCountry: null,
        notes: null,
        expiryDate,
        ...details,
      },
      { front: await readSide(front), back: back ? await readSide(back) : null },
    )
  }
}
