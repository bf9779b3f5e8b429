import type { SideLayout } from '@/domain/document-format'
import type { Rect } from '@/domain/geometry'

interface Specimen {
  label: string
  layout: SideLayout
}

const CARD_LAYOUT: SideLayout = { format: 'ID1', orientation: 'landscape' }

export const SPECIMENS = {
  'id-card-front': { label: 'ID card, front', layout: CARD_LAYOUT },
  'id-card-back': { label: 'ID card, back', layout: CARD_LAYOUT },
  'passport-page': { label: 'Passport page', layout: { format: 'ID3', orientation: 'landscape' } },
  'passport-spread': { label: 'Open passport', layout: { format: 'ID3', orientation: 'portrait' } },
  'driver-license': { label: 'Driver’s license', layout: CARD_LAYOUT },
  'membership-card': { label: 'Gym card, front', layout: CARD_LAYOUT },
  'membership-card-back': { label: 'Gym card, back', layout: CARD_LAYOUT },
  'employee-badge': { label: 'Employee badge', layout: { format: 'ID1', orientation: 'portrait' } },
} satisfies Record<string, Specimen>

export type SpecimenName = keyof typeof SPECIMENS
export const SPECIMEN_NAMES = Object.keys(SPECIMENS) as SpecimenName[]

export const SPECIMEN_PHOTOS = {
  ...SPECIMENS,
  'id-card-shadow': { label: 'ID card in shadow' },
  'id-card-blurred': { label: 'ID card, blurred' },
  'id-card-distant': { label: 'ID card, far away' },
  'empty-table': { label: 'Empty table' },
}

export type SpecimenPhotoName = keyof typeof SPECIMEN_PHOTOS
export const SPECIMEN_PHOTO_NAMES = Object.keys(SPECIMEN_PHOTOS) as SpecimenPhotoName[]

/** The values printed on the specimens. Dates have the format `yyyy-MM-dd`. */
export const SPECIMEN_HOLDER = {
  fullName: 'Alex Specimen',
  givenName: 'Alex',
  surname: 'Specimen',
  birthDate: '1990-08-12',
}
export const SPECIMEN_DOCUMENTS = {
  idCard: { number: 'X12345678', issueDate: '2017-02-11', expiryDate: '2027-02-11' },
  passport: { number: 'P45679021', issueDate: '2021-05-02', expiryDate: '2031-05-02' },
  driverLicense: { number: 'DL20874410', issueDate: '2017-09-14', expiryDate: '2027-09-14' },
  membershipCard: { number: '0042 7719' },
  employeeBadge: { number: 'E-20418' },
}

/** The printed number on `id-card-front`, in fractions of the side's width and height. */
export const ID_CARD_NUMBER_AREA: Rect = { x: 0.335, y: 0.61, width: 0.21, height: 0.07 }
