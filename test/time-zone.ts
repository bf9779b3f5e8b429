import { runInThisContext } from 'node:vm'

/** Returns the result of the synchronous `operation`, run in the IANA zone `timeZone`. */
export function runInTimeZone<Result>(timeZone: string, operation: () => Result): Result {
  // Jest gives each test file a copy of `process.env`, and only the original affects `Date`.
  const environment = runInThisContext('process.env')
  const originalTimeZone = environment.TZ
  environment.TZ = timeZone
  try {
    return operation()
  } finally {
    if (originalTimeZone === undefined) delete environment.TZ
    else environment.TZ = originalTimeZone
  }
}
