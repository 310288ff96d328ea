import type { Adapter, AdapterPayload } from 'oidc-provider';

/**
 * Storage for one oidc-provider model. The built-in adapter shares its records
 * between all providers of a process, and logs a warning.
 */
export function createMemoryAdapter(): Adapter {
  const records = new Map<string, AdapterPayload>();

  async function findByProperty(name: 'uid' | 'userCode', value: string) {
    return [...records.values()].find(record => record[name] === value);
  }

  return {
    find: async id => records.get(id),
    findByUid: uid => findByProperty('uid', uid),
    findByUserCode: userCode => findByProperty('userCode', userCode),
    async upsert(id, record) {
      records.set(id, record);
    },
    async consume(id) {
      records.set(id, { ...records.get(id), consumed: true });
    },
    async destroy(id) {
      records.delete(id);
    },
    async revokeByGrantId(grantId) {
      for (const [id, record] of records) {
        if (record.grantId === grantId) {
          records.delete(id);
        }
      }
    },
  };
}
