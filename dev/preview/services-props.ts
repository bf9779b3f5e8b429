import type { FakeServices } from '@dev/fakes/create-fake-services'

export interface ServicesProps {
  services: FakeServices
}
