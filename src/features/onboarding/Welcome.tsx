import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { EmptyState } from '@/components/EmptyState'
import { getLetter } from '@/domain/letters'
import { Paper } from '@/features/writing/Paper'
import { StrokeDemo } from '@/features/writing/StrokeDemo'
import { LINE_WIDTHS, StrokePath } from '@/features/writing/StrokePath'
import { useTheme } from '@/theme/ThemeProvider'
import { useLayout } from '@/theme/useLayout'

/** The first picture shows what the app does: な traces itself over its guide. */
export function Welcome() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const size = useLayout().isShort ? 110 : 200
  const { strokes } = getLetter('hira_na')
  const drawing = (
    <>
      {strokes.map(({ index, points }) => (
        <StrokePath key={index} points={points} size={size} color={colors.guide} width={LINE_WIDTHS.guide} />
      ))}
      <StrokeDemo strokes={strokes} size={size} color={colors.ink} width={LINE_WIDTHS.model} />
    </>
  )
  return (
    <EmptyState
      picture={
        <View aria-hidden>
          <Paper size={size} drawing={drawing} />
        </View>
      }
      title={t('onboarding.welcome.title')}
      message={t('onboarding.welcome.message')}
    />
  )
}
