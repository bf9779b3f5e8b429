import type { ColorName } from '@/theme/colors'

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger'

/** A tinted background, and the colour of the icon or text on it. */
export const TONES: Record<Tone, { backgroundClassName: string; color: ColorName }> = {
  neutral: { backgroundClassName: 'bg-fill', color: 'foreground' },
  primary: { backgroundClassName: 'bg-primary-subtle', color: 'primary' },
  success: { backgroundClassName: 'bg-success-subtle', color: 'success' },
  warning: { backgroundClassName: 'bg-warning-subtle', color: 'warning' },
  danger: { backgroundClassName: 'bg-danger-subtle', color: 'danger' },
}
