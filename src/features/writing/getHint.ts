import type { TFunction } from 'i18next'
import { getLetter } from '@/domain/letters'
import { PASSING_SCORE } from '@/domain/letterStats'
import { findLookAlikePair } from '@/domain/lookAlikes'
import { getJoinedStrokeIndex, type Finding } from '@/domain/scoring/finding'
import { getStrokeDirection } from '@/domain/strokeDirection'
import { isPraised, type ExerciseResult } from './exerciseResult'

export type Hint = { title: string; message: string }

function getFaultlessHint(t: TFunction, result: ExerciseResult): Hint {
  const { attempt, isNewBest, findings } = result
  if (isPraised(result)) {
    const title = attempt.score === 100 ? 'perfect' : isNewBest ? 'newBest' : 'beautiful'
    return { title: t(`hints.praise.${title}`), message: t('hints.praise.message') }
  }
  const shape = findings.find((finding) => finding.kind === 'shape')
  return {
    title: t(attempt.score >= PASSING_SCORE ? 'hints.faultless.good' : 'hints.faultless.low'),
    message: shape
      ? t(`hints.shape.${shape.deviation}`, { number: shape.strokeIndex + 1 })
      : t('hints.faultless.message'),
  }
}

/** Says what the first finding was and what to do about it. Stroke numbers start at 1. */
export function getHint(t: TFunction, result: ExerciseResult): Hint {
  const { letter, findings, strokeMatches } = result
  const finding: Finding | undefined = findings[0]
  const count = findings.filter(({ kind }) => kind === finding?.kind).length
  const getInstruction = (strokeIndex: number) =>
    t(`hints.instruction.${getStrokeDirection(letter.strokes[strokeIndex].points)}`)

  switch (finding?.kind) {
    case 'wrongLetter': {
      const writtenLetter = getLetter(finding.letterId)
      const pairKey = findLookAlikePair(letter, writtenLetter)
      return {
        title: t('hints.wrongLetter.title', { reading: writtenLetter.reading }),
        message: pairKey
          ? t(`lookAlikes.${pairKey}`)
          : t('hints.wrongLetter.message', { reading: letter.reading }),
      }
    }
    case 'unrecognized':
      return {
        title: t('hints.unrecognized.title', { reading: letter.reading }),
        message: t('hints.unrecognized.message'),
      }
    case 'missing':
      return {
        title: t('hints.missing.title', { count }),
        message: `${t('hints.missing.message', { number: finding.strokeIndex + 1 })} ${getInstruction(finding.strokeIndex)}`,
      }
    case 'joined': {
      const numbers = { number: finding.strokeIndex + 1, nextNumber: getJoinedStrokeIndex(finding) + 1 }
      return { title: t('hints.joined.title', numbers), message: t('hints.joined.message', numbers) }
    }
    case 'split':
      return {
        title: t('hints.split.title', { number: finding.strokeIndex + 1 }),
        message: t('hints.split.message'),
      }
    case 'extra':
      return {
        title: t('hints.extra.title', { count }),
        message: t('hints.extra.message', { count: letter.strokes.length, reading: letter.reading }),
      }
    case 'order':
      return {
        title: t('hints.order.title'),
        message: t('hints.order.message', {
          number: finding.expectedStrokeIndex + 1,
          laterNumber: strokeMatches[finding.strokeIndex][0] + 1,
        }),
      }
    case 'reversed':
      return {
        title: t('hints.reversed.title', { number: finding.strokeIndex + 1 }),
        message: getInstruction(finding.strokeIndex),
      }
    case 'shape':
    case undefined:
      return getFaultlessHint(t, result)
  }
}
