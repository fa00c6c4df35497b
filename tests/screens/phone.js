// Stand-ins for the native modules. SQLite is the real one, from Node, on the built content.

jest.mock('expo-sqlite', () => {
  const { DatabaseSync } = process.getBuiltinModule('node:sqlite');
  const imported = new Map();
  return {
    defaultDatabaseDirectory: '/databases',
    deleteDatabaseAsync: async (name) => imported.delete(name),
    importDatabaseFromAssetAsync: async (name, { assetId }) => imported.set(name, assetId),
    async openDatabaseAsync(name) {
      const sqlite = new DatabaseSync(imported.get(name) ?? ':memory:', {
        readOnly: imported.has(name),
      });
      return {
        prepareAsync: async (sql) => ({
          executeAsync: async (parameters) => ({
            getAllAsync: async () => sqlite.prepare(sql).all(...parameters),
          }),
          finalizeAsync: async () => {},
        }),
        runAsync: async (sql, parameters) => sqlite.prepare(sql).run(...parameters),
        execAsync: async (sql) => sqlite.exec(sql),
        closeAsync: async () => sqlite.close(),
      };
    },
  };
});

jest.mock('expo-crypto', () => ({
  randomUUID: process.getBuiltinModule('node:crypto').randomUUID,
}));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('lottie-react-native', () => 'LottieView');
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
