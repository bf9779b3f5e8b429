export const PRO_FEATURES = ['documents', 'reminders', 'lock', 'pdf'] as const
export type ProFeature = (typeof PRO_FEATURES)[number]
