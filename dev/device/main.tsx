import { createFakeAds } from '@dev/fakes/fake-ads'
import { createFakeBilling } from '@dev/fakes/fake-billing'

import { createDeviceServices } from '@/platform/create-device-services'
import { registerApp } from '@/register-app'

const services = createDeviceServices()

registerApp({
  ...services,
  ads: createFakeAds(services.network),
  billing: createFakeBilling(services),
})
