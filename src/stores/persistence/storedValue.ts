import { z } from 'zod'

const FORMAT_VERSION = 1

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown().optional() })

export type ParseResult<Value> =
  { problem: null; value: Value } | { problem: 'corrupt' | 'newerFormat'; error: unknown }

export function serializeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data })
}

export function parseValue<Value>(text: string, schema: z.ZodType<Value>): ParseResult<Value> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text))
    if (version > FORMAT_VERSION) {
      return { problem: 'newerFormat', error: new RangeError(`version ${version} exceeds ${FORMAT_VERSION}`) }
    }
    return { problem: null, value: schema.parse(data) }
  } catch (error) {
    return { problem: 'corrupt', error }
  }
}
