const FRESH_FOR_MS = 500;

// The command line changes these from another process, so they are re-read rather than held.
export function appSettingsReader({ reader }) {
  let cached;
  return async () => {
    if (!cached || performance.now() - cached.at > FRESH_FOR_MS) {
      cached = {
        settings: await reader.selectFrom('appSettings').selectAll().executeTakeFirst(),
        at: performance.now(),
      };
    }
    return cached.settings;
  };
}
