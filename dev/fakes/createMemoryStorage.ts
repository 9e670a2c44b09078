import type { KeyValueStorage } from '@/services/services'

export function createMemoryStorage(initialEntries: Iterable<[string, string]> = []) {
  const values = new Map(initialEntries)
  const storage: KeyValueStorage = {
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  }
  return { ...storage, values }
}
