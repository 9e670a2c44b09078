export { LetterDetailScreen as default } from '@/features/letters/LetterDetailScreen'
