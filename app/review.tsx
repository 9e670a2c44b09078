export { ReviewScreen as default } from '@/features/rounds/ReviewScreen'
