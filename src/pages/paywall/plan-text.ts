import type { TFunction } from 'i18next'

import type { Product } from '@/services/billing'

type PlanText = Record<'title' | 'subtitle' | 'action' | 'terms', string>

export function getPlanText({ id, price, trialDays }: Product, t: TFunction): PlanText {
  const subscriptionPlan = trialDays === null ? 'yearly' : 'trial'
  const plan = id === 'pro_lifetime' ? 'lifetime' : subscriptionPlan
  return t(`paywall.plans.${plan}`, { price, trialDays, returnObjects: true })
}
