/** AsyncStorage's native module. */
export function createFakeStorageModule() {
  const module = {
    databases: {},
    failWrites: false,

    getKeys: async name => Object.keys(open(name)),
    getValues: async (name, keys) =>
      keys.map(key => ({key, value: open(name)[key] ?? null})),
    async setValues(name, entries) {
      if (module.failWrites) throw new Error('SQLITE_FULL');
      for (const {key, value} of entries) open(name)[key] = value;
      return entries;
    },
  };
  const open = name => (module.databases[name] ??= {});
  return module;
}
