import { AD_OUTCOMES } from '@dev/fakes/fake-ads'
import { PURCHASE_OUTCOMES, STORE_AVAILABILITIES } from '@dev/fakes/fake-billing'
import type { ReactNode } from 'react'

import type { ServicesProps } from '../services-props'
import { CheckboxControl, ControlSection, SelectControl } from './controls'

export function BillingControls({ services: { ads, billing } }: ServicesProps): ReactNode {
  const { account } = billing
  return (
    <ControlSection title='Store and ads'>
      <button onClick={() => account.grantProduct('pro_yearly')}>Make Pro (yearly)</button>
      <button onClick={() => account.grantProduct('pro_lifetime')}>Make Pro (lifetime)</button>
      <button onClick={account.revokeProduct}>End Pro</button>
      <button onClick={billing.approvePendingPurchase}>Approve the pending purchase</button>
      <SelectControl
        label='Store'
        state={billing.state}
        field='availability'
        options={STORE_AVAILABILITIES}
      />
      <SelectControl
        label='Purchase'
        state={billing.state}
        field='purchaseOutcome'
        options={PURCHASE_OUTCOMES}
      />
      <CheckboxControl label='Trial used' state={account.state} field='trialUsed' />
      <CheckboxControl label='Subscription renews' state={account.state} field='willRenew' />
      <SelectControl label='Ads' state={ads.state} field='outcome' options={AD_OUTCOMES} />
    </ControlSection>
  )
}
