import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { ThemedText } from '@/components/ThemedText'
import { useLearnerActions, useLearnerStore } from '@/providers/contexts'

export function ReadProblemSheet() {
  const { t } = useTranslation()
  const readProblem = useLearnerStore((state) => state.readProblem)
  const { dismissReadProblem } = useLearnerActions()
  if (!readProblem) return null
  return (
    <Sheet title={t('readProblem.title')} onClose={dismissReadProblem}>
      <ThemedText color="secondary" className="px-1 pb-2">
        {t(`readProblem.${readProblem}`)}
      </ThemedText>
      <Button label={t('common.continue')} onPress={dismissReadProblem} />
    </Sheet>
  )
}
