export { FlashcardsScreen as default } from '@/features/flashcards/FlashcardsScreen'
