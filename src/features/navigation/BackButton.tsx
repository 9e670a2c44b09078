import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { ScreenTitle } from '@/components/ScreenTitle'

/** A screen opened by a link has nothing behind it, and goes to Home. */
export function goBack() {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

export function BackButton() {
  const { t } = useTranslation()
  return <IconButton icon="chevron-left" label={t('common.back')} onPress={goBack} />
}

export function CloseButton() {
  const { t } = useTranslation()
  return <IconButton icon="xmark" label={t('common.close')} onPress={goBack} />
}

export function BackHeader({ title }: { title: string }) {
  return (
    <>
      <BackButton />
      <ScreenTitle title={title} size={24} />
    </>
  )
}
