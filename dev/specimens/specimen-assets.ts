import driverLicensePhoto from './photos/driver-license.jpg'
import employeeBadgePhoto from './photos/employee-badge.jpg'
import emptyTablePhoto from './photos/empty-table.jpg'
import idCardBackPhoto from './photos/id-card-back.jpg'
import idCardBlurredPhoto from './photos/id-card-blurred.jpg'
import idCardDistantPhoto from './photos/id-card-distant.jpg'
import idCardFrontPhoto from './photos/id-card-front.jpg'
import idCardShadowPhoto from './photos/id-card-shadow.jpg'
import membershipCardPhoto from './photos/membership-card.jpg'
import membershipCardBackPhoto from './photos/membership-card-back.jpg'
import passportPagePhoto from './photos/passport-page.jpg'
import passportSpreadPhoto from './photos/passport-spread.jpg'
import driverLicenseSide from './sides/driver-license.jpg'
import employeeBadgeSide from './sides/employee-badge.jpg'
import idCardBackSide from './sides/id-card-back.jpg'
import idCardFrontSide from './sides/id-card-front.jpg'
import membershipCardSide from './sides/membership-card.jpg'
import membershipCardBackSide from './sides/membership-card-back.jpg'
import passportPageSide from './sides/passport-page.jpg'
import passportSpreadSide from './sides/passport-spread.jpg'
import type { SpecimenName, SpecimenPhotoName } from './specimen-catalog'
import woodSurface from './surfaces/wood.jpg'

export const SPECIMEN_SIDE_ASSETS: Record<SpecimenName, number> = {
  'id-card-front': idCardFrontSide,
  'id-card-back': idCardBackSide,
  'passport-page': passportPageSide,
  'passport-spread': passportSpreadSide,
  'driver-license': driverLicenseSide,
  'membership-card': membershipCardSide,
  'membership-card-back': membershipCardBackSide,
  'employee-badge': employeeBadgeSide,
}

export const SPECIMEN_PHOTO_ASSETS: Record<SpecimenPhotoName, number> = {
  'id-card-front': idCardFrontPhoto,
  'id-card-back': idCardBackPhoto,
  'passport-page': passportPagePhoto,
  'passport-spread': passportSpreadPhoto,
  'driver-license': driverLicensePhoto,
  'membership-card': membershipCardPhoto,
  'membership-card-back': membershipCardBackPhoto,
  'employee-badge': employeeBadgePhoto,
  'id-card-shadow': idCardShadowPhoto,
  'id-card-blurred': idCardBlurredPhoto,
  'id-card-distant': idCardDistantPhoto,
  'empty-table': emptyTablePhoto,
}

export const WOOD_SURFACE_ASSET = woodSurface
