import { z } from 'zod'
import { LANGUAGES, THEME_SETTINGS } from '@/domain/settings'
import { FIXTURE_NAMES } from './fixtures/createFixture'

const previewOptionsSchema = z
  .object({
    fixture: z.enum(FIXTURE_NAMES),
    now: z.iso.datetime({ offset: true }),
    theme: z.enum(THEME_SETTINGS),
    language: z.enum(LANGUAGES),
    permission: z.enum(['granted', 'denied', 'undetermined']),
    storage: z.enum(['failing', 'unreadable', 'corrupt', 'newer', 'pending']),
    audio: z.literal('failing'),
    crash: z.literal('about'),
    fontScale: z.coerce.number().min(0.5).max(3),
    insetTop: z.coerce.number(),
    insetBottom: z.coerce.number(),
    seed: z.coerce.number().int(),
  })
  .partial()

export type PreviewOptions = z.infer<typeof previewOptionsSchema>

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const result = previewOptionsSchema.safeParse(Object.fromEntries(new URLSearchParams(queryString)))
  if (!result.success) throw new Error(`Invalid URL parameter:\n${z.prettifyError(result.error)}`)
  return result.data
}
