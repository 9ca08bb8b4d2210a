export function createSync() {
  return { start: () => () => {}, signOut: async () => {} };
}
