import type { TFunction } from 'i18next'
import type { Letter } from '@/domain/letters'
import { getStrokeDirection } from '@/domain/strokeDirection'

/** Speaks a glyph by its strokes, because its reading would give the answer away. */
export function describeGlyph(t: TFunction, letter: Letter): string {
  const directions = letter.strokes.map(({ points }) => t(`directions.${getStrokeDirection(points)}`))
  return `${t('letter.strokes', { count: letter.strokes.length })}: ${directions.join(', ')}`
}
