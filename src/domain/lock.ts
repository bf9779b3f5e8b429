const LOCK_TIMEOUT_MS = 60_000

/** A clock that has moved backwards also locks, because the elapsed time is then unknown. */
export function shouldLockOnReturn(lastBackgroundAt: Date, now: Date): boolean {
  const elapsedMs = now.getTime() - lastBackgroundAt.getTime()
  return elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS
}
