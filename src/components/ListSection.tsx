import { Children, Fragment, type PropsWithChildren } from 'react'
import { View } from 'react-native'
import { Surface } from './Surface'

/** A card of rows with a rule between each two. */
export function ListSection({ children }: PropsWithChildren) {
  return (
    <Surface className="px-3.5">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </Surface>
  )
}
