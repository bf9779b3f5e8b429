const DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
})

/** Formats a yyyy-MM-dd calendar date for display, as in "Feb 11, 2027". */
export function formatDisplayDate(calendarDate: string): string {
  return DATE_FORMAT.format(new Date(`${calendarDate}T00:00:00Z`))
}
