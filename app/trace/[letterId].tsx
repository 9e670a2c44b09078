export { TraceScreen as default } from '@/features/letters/TraceScreen'
