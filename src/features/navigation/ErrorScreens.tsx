import { router, type ErrorBoundaryProps } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionPair, type Action } from '@/components/ActionPair'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { PaperTile } from '@/components/PaperTile'
import { ScreenLayout } from '@/components/ScreenLayout'
import { getLetter } from '@/domain/letters'
import { useServices } from '@/providers/contexts'

export function NotFoundScreen() {
  const { t } = useTranslation()
  return (
    <ScreenLayout footer={<Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />}>
      <EmptyState
        picture={
          <PaperTile letter={getLetter('hira_n')} size={140} badge={{ icon: 'question', tone: 'blue' }} />
        }
        title={t('notFound.title')}
        message={t('notFound.message')}
      />
    </ScreenLayout>
  )
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation()
  const { logger } = useServices()
  useEffect(() => logger.logError('A screen failed to render', error), [error, logger])

  // Retrying alone would be a dead end for a screen that fails every time.
  const goHome: Action = { label: t('notFound.action'), icon: 'house', onPress: () => router.dismissTo('/') }
  return (
    <ScreenLayout
      footer={<ActionPair primary={{ label: t('common.tryAgain'), onPress: retry }} secondary={goHome} />}
    >
      <EmptyState
        picture={
          <PaperTile
            letter={getLetter('hira_a')}
            size={140}
            badge={{ icon: 'exclamation', tone: 'orange' }}
          />
        }
        title={t('crash.title')}
        message={t('crash.message')}
      />
    </ScreenLayout>
  )
}
