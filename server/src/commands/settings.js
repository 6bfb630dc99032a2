import { InvalidArgumentError, Option } from 'commander';
import { withInstallation } from '../installation/open.js';

const matching = (pattern, expected) => (value) => {
  if (!pattern.test(value)) throw new InvalidArgumentError(`Expected ${expected}.`);
  return value;
};

async function changeSettings({ maintenance, message, minVersion, storeUrl }) {
  const changes = {
    maintenance: maintenance && maintenance === 'on',
    maintenanceMessage: message,
    minVersion,
    storeUrl,
  };
  const settings = await withInstallation(({ database }) =>
    database.transaction('appSettings', (db) =>
      db
        .updateTable('appSettings')
        .set({ id: 1, ...changes })
        .returning(Object.keys(changes))
        .executeTakeFirst(),
    ),
  );
  console.log(JSON.stringify(settings, null, 2));
}

export default (program) =>
  program
    .command('settings')
    .description('show or change what the app checks at startup')
    .addOption(
      new Option('--maintenance <state>', 'show the maintenance screen and refuse calls').choices(['on', 'off']),
    )
    .option('--message <text>', 'the text on the maintenance screen')
    .option('--min-version <version>', 'older apps must update', matching(/^\d+\.\d+\.\d+$/, 'a version such as 1.2.0'))
    .option('--store-url <url>', 'where the update button leads', matching(/^([a-z-]+:\/\/\S+)?$/, 'a full address'))
    .action(changeSettings);
