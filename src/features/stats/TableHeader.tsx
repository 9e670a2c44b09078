import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { ThemedText } from '@/components/ThemedText'
import { STATS_COLUMNS, type StatsColumn, type StatsSort } from '@/domain/statsTable'
import { useLayout } from '@/theme/useLayout'

type TableHeaderProps = { sort: StatsSort; onSort(column: StatsColumn): void }

/** The top of the table's card. With large text the columns become a wrapping row of sort buttons. */
export function TableHeader({ sort, onSort }: TableHeaderProps) {
  const { t } = useTranslation()
  const { isStacked } = useLayout()
  return (
    <View
      className={`flex-row rounded-t-3xl border-x-2 border-t-2 border-border bg-card px-3.5 ${isStacked ? 'flex-wrap gap-x-5' : ''}`}
    >
      {STATS_COLUMNS.map((column) => {
        const isSorted = column === sort.column
        const title = t(`stats.columns.${column}`)
        const sortedLabel = t(sort.isAscending ? 'stats.ascending' : 'stats.descending', { column: title })
        const cellClassName = column === 'letter' ? 'flex-1' : 'flex-1 justify-end'
        return (
          <Pressable
            key={column}
            role="button"
            aria-label={isSorted ? sortedLabel : t('stats.sortBy', { column: title })}
            onPress={() => onSort(column)}
            className={`min-h-11 flex-row items-center gap-1 active:opacity-60 ${isStacked ? '' : cellClassName}`}
          >
            <ThemedText
              size={12}
              weight={isSorted ? 'black' : 'bold'}
              color={isSorted ? 'blue' : 'secondary'}
            >
              {title}
            </ThemedText>
            {isSorted && <Icon name={sort.isAscending ? 'arrow-up' : 'arrow-down'} size={10} color="blue" />}
          </Pressable>
        )
      })}
    </View>
  )
}
