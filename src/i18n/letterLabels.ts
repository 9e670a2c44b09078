import type { TFunction } from 'i18next'
import type { Letter } from '@/domain/letters'

/** "ka, Hiragana": what a screen reader says for a letter. */
export function getLetterLabel(t: TFunction, letter: Letter): string {
  return `${letter.reading}, ${t(`scripts.${letter.script}`)}`
}

/** "Hiragana · 3 strokes" */
export function getLetterSummary(t: TFunction, letter: Letter): string {
  return `${t(`scripts.${letter.script}`)} · ${t('letter.strokes', { count: letter.strokes.length })}`
}
