/** Brings a database up to the last of its migrations, each whole or not at all. */
export async function migrate(database, migrations) {
  const { user_version: version } = await database.get('PRAGMA user_version');
  if (version > migrations.length) {
    throw new Error('These records were saved by a newer version of the app. Update the app.');
  }
  for (let step = version; step < migrations.length; step++) {
    await database.transaction(async () => {
      await database.exec(migrations[step]);
      await database.exec(`PRAGMA user_version = ${step + 1}`);
    });
  }
  return database;
}
