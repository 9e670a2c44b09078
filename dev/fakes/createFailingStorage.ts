import type { KeyValueStorage } from '@/services/services'

export type StorageCall = { method: keyof KeyValueStorage; keys: string[] }

export const isWriteCall = ({ method }: StorageCall) => method === 'multiSet' || method === 'multiRemove'

/** Rejects each call for which `shouldFail` returns true, by default every write. The rest reach `storage`. */
export function createFailingStorage(
  storage: KeyValueStorage,
  shouldFail: (call: StorageCall) => boolean = isWriteCall,
): KeyValueStorage {
  async function forwardCall<Result>(call: StorageCall, runCall: () => Promise<Result>): Promise<Result> {
    if (shouldFail(call)) throw new Error(`Injected failure of ${call.method}(${call.keys.join(', ')})`)
    return runCall()
  }

  return {
    getItem: (key) => forwardCall({ method: 'getItem', keys: [key] }, () => storage.getItem(key)),
    getAllKeys: () => forwardCall({ method: 'getAllKeys', keys: [] }, () => storage.getAllKeys()),
    multiSet: (entries) =>
      forwardCall({ method: 'multiSet', keys: entries.map(([key]) => key) }, () => storage.multiSet(entries)),
    multiRemove: (keys) => forwardCall({ method: 'multiRemove', keys }, () => storage.multiRemove(keys)),
  }
}
