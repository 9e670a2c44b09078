export { ListeningScreen as default } from '@/features/rounds/ListeningScreen'
