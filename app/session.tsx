export { SessionScreen as default } from '@/features/rounds/SessionScreen'
