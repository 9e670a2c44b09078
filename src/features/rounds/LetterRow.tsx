import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { Glyph } from '@/components/Glyph'
import { Icon } from '@/components/Icon'
import { ThemedText } from '@/components/ThemedText'
import type { Letter } from '@/domain/letters'
import { openLetter } from '@/features/letters/letterNavigation'
import { getLetterLabel } from '@/i18n/letterLabels'

type LetterRowProps = PropsWithChildren<{
  letter: Letter
  /** What `children` show, in words. */ detail: string
}>

/** A letter in a summary. It opens for practice. */
export function LetterRow({ letter, detail, children }: LetterRowProps) {
  const { t } = useTranslation()
  return (
    <Pressable
      role="button"
      aria-label={`${getLetterLabel(t, letter)}, ${detail}`}
      onPress={() => openLetter(letter)}
      className="min-h-[50px] flex-row items-center gap-3 py-1 active:opacity-60"
    >
      <Glyph letter={letter} size={38} />
      <ThemedText weight="black" className="min-w-9">
        {letter.reading}
      </ThemedText>
      {children}
      <Icon name="chevron-right" size={12} color="secondary" />
    </Pressable>
  )
}
