export { AlphabetsScreen as default } from '@/features/letters/AlphabetsScreen'
