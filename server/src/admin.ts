import {emailSchema} from '../../contract/accounts';
import {TIERS} from '../../contract/entitlements';
import {AccountRepository} from './accounts/accountRepository';
import {configurationSchema, parseEnvironment} from './configuration';
import {createLogger} from './createLogger';
import {openDatabase} from './database/openDatabase';
import {SYSTEM_CLOCK} from './dependencies';

const USAGE = `Usage: npm run admin -- set-tier EMAIL ${TIERS.join('|')}`;

async function runAdminCommand(commandArguments: string[]): Promise<void> {
  const [command, address, tierName] = commandArguments;
  const tier = TIERS.find(name => name === tierName);
  if (command !== 'set-tier' || !emailSchema.isValidSync(address) || !tier) {
    throw new Error(USAGE);
  }
  const email = emailSchema.cast(address);
  const {DATABASE_URL} = parseEnvironment(
    configurationSchema.pick(['DATABASE_URL']),
    process.env,
  );
  const database = await openDatabase(DATABASE_URL, createLogger('warn'));
  const accounts = new AccountRepository({clock: SYSTEM_CLOCK, database});
  try {
    const account = await accounts.findAccountByEmail(email);
    if (account === undefined) {
      throw new Error(`No account has the address ${email}`);
    }
    await accounts.grantTier(account.id, tier);
    console.log(JSON.stringify(await accounts.getAccount(account.id)));
  } finally {
    await database.end();
  }
}

runAdminCommand(process.argv.slice(2)).catch(error => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
