import { adoptBelongings } from '../installation/belongings.js';
import { withInstallation } from '../installation/open.js';

async function adopt() {
  await withInstallation(adoptBelongings, process.env, { unchecked: true });
  console.log('The database now goes with this secret and this folder of uploads.');
}

export default (program) =>
  program
    .command('adopt')
    .description('go on with a new secret, or without lost uploads; a new secret breaks sent links and payment keys')
    .action(adopt);
