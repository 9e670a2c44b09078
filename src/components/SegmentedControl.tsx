import { Pressable, View } from 'react-native'
import { useTheme } from '@/theme/ThemeProvider'
import { useLayout } from '@/theme/useLayout'
import { ThemedText } from './ThemedText'

type SegmentedControlProps<Value extends string> = {
  values: readonly Value[]
  selectedValue: Value
  getLabel(value: Value): string
  onSelect(value: NoInfer<Value>): void
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { values, selectedValue, getLabel, onSelect } = props
  const selectedColor = useTheme().tones.blue.fill
  const { isStacked } = useLayout()
  return (
    <View role="radiogroup" className={`rounded-[26px] bg-track p-0.5 ${isStacked ? '' : 'flex-row'}`}>
      {values.map((value) => {
        const isSelected = value === selectedValue
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            aria-label={getLabel(value)}
            onPress={() => onSelect(value)}
            className="min-h-11 flex-auto p-0.5 active:opacity-70"
          >
            {/* Android drops borderRadius from a flattened view that later gets a backgroundColor. */}
            <View
              collapsable={false}
              className="grow items-center justify-center rounded-[22px] px-2 py-1"
              style={{ backgroundColor: isSelected ? selectedColor : 'transparent' }}
            >
              <ThemedText weight="black" color={isSelected ? 'onFill' : 'secondary'}>
                {getLabel(value)}
              </ThemedText>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
