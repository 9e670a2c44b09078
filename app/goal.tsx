export { GoalHistoryScreen as default } from '@/features/goal/GoalHistoryScreen'
