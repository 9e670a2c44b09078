import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { PaperTile } from '@/components/PaperTile'
import { getColumnStyle } from '@/components/ScreenLayout'
import { ThemedText } from '@/components/ThemedText'
import type { FlashcardAnswer } from '@/domain/flashcardRound'
import type { FlashcardQuestion } from '@/domain/flashcards'
import { getLetter, type Letter } from '@/domain/letters'
import { useAnnouncement } from '@/providers/contexts'
import { MAX_WIDTHS, useLayout } from '@/theme/useLayout'
import { AnswerPanel } from './AnswerPanel'
import { ChoiceCard, type ChoiceStatus } from './ChoiceCard'
import { describeGlyph } from './describeGlyph'

/** Half of the height that the header, the title and the answer panel leave free, within usable limits. */
const getPictureHeight = (screenHeight: number) => Math.min(300, Math.max(96, (screenHeight - 330) / 2))

function getChoiceStatus(choice: Letter, answer: FlashcardAnswer | undefined): ChoiceStatus {
  if (!answer) return 'open'
  if (choice.id === answer.letterId) return 'right'
  return choice.id === answer.chosenId ? 'wrong' : 'unchosen'
}

type QuestionViewProps = {
  question: FlashcardQuestion
  answer: FlashcardAnswer | undefined
  onChoose(choice: Letter): void
  onContinue(): void
}

export function QuestionView({ question, answer, onChoose, onContinue }: QuestionViewProps) {
  const { t } = useTranslation()
  const { height, isShort } = useLayout()
  const { letter, direction, choices } = question
  const isGlyphAsked = direction === 'glyphToReading'
  const title = t(`flashcards.${direction}`, { reading: letter.reading })
  const pictureHeight = getPictureHeight(height)
  useAnnouncement(title)

  // Two taps can arrive before React disables the choices.
  const hasChosen = useRef(false)
  function chooseOnce(choice: Letter) {
    if (hasChosen.current) return
    hasChosen.current = true
    onChoose(choice)
  }

  return (
    <>
      <ScrollView contentContainerStyle={[getColumnStyle(), { gap: isShort ? 8 : 12, paddingBottom: 12 }]}>
        <View className={isShort ? '' : 'py-2'}>
          <ThemedText role="heading" size={isShort ? 20 : 24} weight="black">
            {title}
          </ThemedText>
          <ThemedText size={14} color="secondary">
            {t(`scripts.${letter.script}`)}
          </ThemedText>
        </View>
        {isGlyphAsked && (
          <View
            testID={`question-${letter.id}`}
            accessible
            role="img"
            aria-label={describeGlyph(t, letter)}
            className="items-center"
          >
            <PaperTile letter={letter} size={pictureHeight} />
          </View>
        )}
        {[choices.slice(0, 2), choices.slice(2)].map((row) => (
          <View key={row[0].id} className="flex-row gap-3">
            {row.map((choice) => (
              <ChoiceCard
                key={choice.id}
                letter={choice}
                number={choices.indexOf(choice) + 1}
                status={getChoiceStatus(choice, answer)}
                glyphSize={isGlyphAsked ? undefined : Math.max(64, pictureHeight * 0.52)}
                onPress={() => chooseOnce(choice)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      {answer && (
        <View className="max-h-[50%] w-full self-center" style={{ maxWidth: MAX_WIDTHS.singleColumn }}>
          <AnswerPanel letter={letter} chosenLetter={getLetter(answer.chosenId)} onContinue={onContinue} />
        </View>
      )}
    </>
  )
}
