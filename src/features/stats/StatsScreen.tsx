import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { getColumnStyle, ScreenFrame } from '@/components/ScreenLayout'
import { ScreenTitle } from '@/components/ScreenTitle'
import { SegmentedControl } from '@/components/SegmentedControl'
import { SCRIPTS } from '@/domain/letters'
import { getNextSort, getStatsRows, type StatsSort } from '@/domain/statsTable'
import { useFocusedState } from '@/providers/contexts'
import { AchievementsLink } from './AchievementsLink'
import { StatsRow } from './StatsRow'
import { TableHeader } from './TableHeader'
import { WeakestLetters } from './WeakestLetters'

const FILTERS = ['all', ...SCRIPTS] as const

export function StatsScreen() {
  const { t } = useTranslation()
  const { letterStats, achievements } = useFocusedState().progress
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all')
  const [sort, setSort] = useState<StatsSort>({ column: 'letter', isAscending: true })

  const listHeader = (
    <View className="gap-3">
      <WeakestLetters letterStats={letterStats} />
      <AchievementsLink unlockedCount={Object.keys(achievements).length} />
      <SegmentedControl
        values={FILTERS}
        selectedValue={filter}
        getLabel={(value) => t(`scripts.${value}`)}
        onSelect={setFilter}
      />
      <TableHeader sort={sort} onSort={(column) => setSort(getNextSort(sort, column))} />
    </View>
  )

  return (
    <ScreenFrame header={<ScreenTitle title={t('tabs.stats')} />}>
      <FlatList
        testID="stats-table"
        data={getStatsRows(letterStats, filter, sort)}
        keyExtractor={(letter) => letter.id}
        renderItem={({ item }) => <StatsRow letter={item} stat={letterStats[item.id]} />}
        windowSize={5}
        contentContainerStyle={[getColumnStyle(), { paddingTop: 2, paddingBottom: 16 }]}
        ListHeaderComponent={listHeader}
        ListFooterComponent={
          <View className="h-6 rounded-b-3xl border-x-2 border-b-[5px] border-border border-b-edge bg-card" />
        }
      />
    </ScreenFrame>
  )
}
