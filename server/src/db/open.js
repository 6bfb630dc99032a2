export async function openDatabase({ databaseUrl, dataDir }, log, options) {
  if (databaseUrl) return (await import('./postgres.js')).openPostgres(databaseUrl, log, options);
  return (await import('./sqlite.js')).openSqlite(dataDir, log);
}
