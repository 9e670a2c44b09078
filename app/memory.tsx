export { MemoryScreen as default } from '@/features/rounds/GameRound'
