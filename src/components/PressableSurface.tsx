import type { ReactNode } from 'react'
import { Pressable, type PressableProps } from 'react-native'
import { Surface, type SurfaceStyleProps } from './Surface'

export type PressableSurfaceProps = Omit<PressableProps, 'children' | 'style'> &
  SurfaceStyleProps & {
    /** What a screen reader says. */
    label: string
    /** Lays out the children; `className` positions the control itself. */
    contentClassName?: string
    children: ReactNode
  }

export function PressableSurface({
  label,
  variant,
  tone,
  radius,
  edgeWidth,
  contentClassName = '',
  children,
  ...props
}: PressableSurfaceProps) {
  return (
    <Pressable role="button" aria-label={label} {...props}>
      {({ pressed }) => (
        <Surface
          {...{ variant, tone, radius, edgeWidth }}
          isPressed={pressed}
          className={`grow ${contentClassName}`}
        >
          {children}
        </Surface>
      )}
    </Pressable>
  )
}
