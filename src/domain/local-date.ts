import { lightFormat } from 'date-fns/lightFormat'

/** Returns the calendar date of `time` in the local time zone, as yyyy-MM-dd. */
export function formatLocalDate(time: Date): string {
  return lightFormat(time, 'yyyy-MM-dd')
}
