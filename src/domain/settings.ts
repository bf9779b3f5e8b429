import * as z from 'zod/mini'

export const APPEARANCES = ['system', 'light', 'dark'] as const
export type Appearance = (typeof APPEARANCES)[number]

/** A missing or invalid field takes its default and leaves the other fields intact. */
export const settingsSchema = z.object({
  lockEnabled: z.catch(z.boolean(), false),
  remindersEnabled: z.catch(z.boolean(), false),
  appearance: z.catch(z.enum(APPEARANCES), 'system'),
  hasSeenBackupNotice: z.catch(z.boolean(), false),
  dismissedUnreadableCount: z.catch(z.number(), 0),
})

export type Settings = z.infer<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({})
