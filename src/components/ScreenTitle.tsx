import { ThemedText } from './ThemedText'

export function ScreenTitle({ title, size = 32 }: { title: string; size?: 24 | 32 }) {
  return (
    <ThemedText role="heading" size={size} weight="black" maxScale={1.15} className="flex-1">
      {title}
    </ThemedText>
  )
}
