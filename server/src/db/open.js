export async function openDatabase({ databaseUrl, dataDir }, log) {
  if (databaseUrl) return (await import('./postgres.js')).openPostgres(databaseUrl, log);
  return (await import('./sqlite.js')).openSqlite(dataDir);
}
