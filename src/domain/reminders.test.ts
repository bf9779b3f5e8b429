import { getUpcomingReminders, isReminderOfDocument } from './reminders'

const NOW = new Date(2027, 0, 8, 12)

function createSource(expiryDate, id = 'first') {
  return { id, type: 'passport', expiryDate }
}

describe('getUpcomingReminders', () => {
  it('fires at 09:00 local time 60, 14 and 0 days before expiryDate', () => {
    const reminders = getUpcomingReminders([createSource('2027-04-08')], NOW)

    expect(reminders.map(({ fireAt }) => fireAt)).toEqual([
      new Date(2027, 1, 7, 9),
      new Date(2027, 2, 25, 9),
      new Date(2027, 3, 8, 9),
    ])
  })

  it('skips an offset whose time has passed', () => {
    const reminders = getUpcomingReminders([createSource('2027-01-22')], NOW)

    expect(reminders.map(({ offsetDays }) => offsetDays)).toEqual([0])
  })

  it('keeps a reminder for today before 09:00', () => {
    const reminders = getUpcomingReminders(
      [createSource('2027-01-08')],
      new Date(2027, 0, 8, 8, 59),
    )

    expect(reminders.map(({ offsetDays }) => offsetDays)).toEqual([0])
  })

  it('returns none for a document without expiryDate', () => {
    expect(getUpcomingReminders([createSource(null)], NOW)).toEqual([])
  })

  it('keeps the nearest 60 when there are more', () => {
    const sources = Array.from({ length: 30 }, (_, index) =>
      createSource(`${2057 - index}-06-01`, `document-${index}`),
    )

    const reminders = getUpcomingReminders(sources, NOW)

    expect(reminders).toHaveLength(60)
    expect(reminders.at(-1).fireAt).toEqual(new Date(2047, 5, 1, 9))
  })
})

describe('isReminderOfDocument', () => {
  it.each([
    ['first', true],
    ['fir', false],
    ['second', false],
  ])('for documentId "%s" returns %s', (documentId, expected) => {
    const [reminder] = getUpcomingReminders([createSource('2027-04-08', 'first')], NOW)

    expect(isReminderOfDocument(reminder.id, documentId)).toBe(expected)
  })
})
