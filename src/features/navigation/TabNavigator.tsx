import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs'
import { useTranslation } from 'react-i18next'
import { Platform, Pressable, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { ThemedText } from '@/components/ThemedText'
import { useTheme } from '@/theme/ThemeProvider'
import { MAX_WIDTHS } from '@/theme/useLayout'

/** Four Bulgarian labels still fit a 320 pt screen at this scale. */
const TAB_LABEL_MAX_SCALE = 1.15

/** VoiceOver has no trait for the tab role, and would not announce a control. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab'

const TABS = [
  { name: 'index', icon: 'house' },
  { name: 'alphabets', icon: 'table-cells' },
  { name: 'stats', icon: 'chart-simple' },
  { name: 'settings', icon: 'gear' },
] as const

function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const { t } = useTranslation()
  const selectedTint = useTheme().tones.green.tint
  return (
    <View
      className="items-center border-t-2 border-border bg-card"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      <View role="tablist" className="w-full flex-row" style={{ maxWidth: MAX_WIDTHS.singleColumn }}>
        {TABS.map(({ name, icon }, index) => {
          const isSelected = index === state.index
          const color = isSelected ? 'green' : 'secondary'
          return (
            <Pressable
              key={name}
              role={TAB_ROLE}
              aria-selected={isSelected}
              aria-label={t(`tabs.${name}`)}
              onPress={() => navigateToTab(state.routes[index].key)}
              className="flex-auto items-center gap-0.5 pt-2 active:opacity-60"
            >
              {/* Android drops borderRadius from a flattened view that later gets a backgroundColor. */}
              <View
                collapsable={false}
                className="h-9 w-14 items-center justify-center rounded-2xl"
                style={{ backgroundColor: isSelected ? selectedTint : 'transparent' }}
              >
                <Icon name={icon} size={19} color={color} />
              </View>
              <ThemedText size={12} weight="black" color={color} maxScale={TAB_LABEL_MAX_SCALE}>
                {t(`tabs.${name}`)}
              </ThemedText>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}

export function TabNavigator() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  )
}
