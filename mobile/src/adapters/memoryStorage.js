export const createMemoryStorage = () => {
  const valuesByKey = new Map();
  return {
    getItem: async key => valuesByKey.get(key) ?? null,
    getAllKeys: async () => [...valuesByKey.keys()],
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      valuesByKey.delete(key);
    },
  };
};
