import type { KeyValueStorage, Services } from '@/services/services'
import type { ReadProblem } from '../learnerState'
import { getEntity } from './entities'
import { getRecoveryKey } from './storageKeys'
import { parseValue } from './storedValue'

export type ReadResult = {
  /** True when a write would destroy nothing: the key is absent, was parsed, or has a recovery copy. */
  isWritable: boolean
  problem: ReadProblem | null
  value?: unknown
}

/** Uses the first free recovery key, so that an earlier copy is kept too. */
async function copyToRecoveryKey(storage: KeyValueStorage, key: string, text: string): Promise<void> {
  for (let copyIndex = 0; ; copyIndex++) {
    const recoveryKey = getRecoveryKey(key, copyIndex)
    const existingText = await storage.getItem(recoveryKey)
    if (existingText === text) return
    if (existingText === null) return storage.multiSet([[recoveryKey, text]])
  }
}

/** Never rejects: every failure is logged and returned as a `problem`. */
export async function readKey(key: string, { storage, logger }: Services): Promise<ReadResult> {
  try {
    const text = await storage.getItem(key)
    if (text === null) return { isWritable: true, problem: null }

    const result = parseValue(text, getEntity(key).schema)
    if (result.problem === null) return { isWritable: true, ...result }

    logger.logError(`Value of key "${key}" could not be parsed`, result.error)
    if (result.problem === 'newerFormat') return { isWritable: false, problem: 'newerFormat' }
    await copyToRecoveryKey(storage, key, text)
    return { isWritable: true, problem: 'corrupt' }
  } catch (error) {
    logger.logError(`Key "${key}" could not be read`, error)
    return { isWritable: false, problem: 'unavailable' }
  }
}
