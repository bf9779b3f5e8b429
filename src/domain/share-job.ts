export const SHARE_PURPOSES = ['bank', 'hotel', 'renting', 'job'] as const
export type SharePurpose = (typeof SHARE_PURPOSES)[number]

export const MAX_RECIPIENT_NAME_LENGTH = 40
