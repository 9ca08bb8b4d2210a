export function createMemoryKeyValueStore(initialEntries = {}) {
  const values = new Map(Object.entries(initialEntries));
  return {
    getString: key => values.get(key),
    set: (key, text) => values.set(key, text),
    remove: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
    erase: () => values.clear(),
    getEntries: () => Object.fromEntries(values),
  };
}
