import { format } from 'date-fns/format'
import { bg } from 'date-fns/locale/bg'
import { enUS } from 'date-fns/locale/en-US'
import { parseISO } from 'date-fns/parseISO'
import { useTranslation } from 'react-i18next'
import type { LocalDate, LocalMonth } from '@/domain/localDate'

const PATTERNS = {
  dayAndMonth: 'd MMMM',
  fullDate: 'd MMMM yyyy',
  weekdayAndDate: 'EEEE, d MMMM',
  month: 'LLLL yyyy',
  weekday: 'EEEE',
  weekdayInitial: 'EEEEE',
}

/** Returns a formatter whose output starts with a capital, which Bulgarian names of days and months lack. */
export function useDateFormatter() {
  const locale = useTranslation().i18n.language === 'bg' ? bg : enUS
  return function formatDate(date: LocalDate | LocalMonth, pattern: keyof typeof PATTERNS): string {
    const text = format(parseISO(date), PATTERNS[pattern], { locale })
    return text[0].toUpperCase() + text.slice(1)
  }
}
