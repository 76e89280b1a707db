import {execFile, spawnSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {rm} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {findFreePort, LOOPBACK_HOST} from './loopback';

const PG_CTL_PATH = path.join(
  spawnSync('pg_config', ['--bindir'], {encoding: 'utf8'}).stdout?.trim() ?? '',
  'pg_ctl',
);

/** False where PostgreSQL runs in a container or on another machine. */
export const CAN_CREATE_CLUSTER = existsSync(PG_CTL_PATH);

/** A PostgreSQL server that a test can restart. */
export class TemporaryCluster {
  url = '';
  private serverOptions = '';
  // Unlike TMPDIR, /tmp is writable by the user postgres.
  private readonly directory = `/tmp/switchback-cluster-${randomUUID()}`;

  async setUp(): Promise<void> {
    const port = await findFreePort();
    this.url = `postgres://postgres@${LOOPBACK_HOST}:${port}/postgres`;
    this.serverOptions = `-h ${LOOPBACK_HOST} -p ${port} -k ${this.directory}`;
    await this.runPgCtl(
      'initdb',
      '-o',
      '--auth=trust --username=postgres --encoding=UTF8 --no-locale --no-sync',
    );
    await this.startCluster();
  }

  async tearDown(): Promise<void> {
    await this.stopCluster();
    await rm(this.directory, {recursive: true});
  }

  startCluster(): Promise<unknown> {
    const logPath = path.join(this.directory, 'server.log');
    return this.runPgCtl('start', '--log', logPath, '-o', this.serverOptions);
  }

  stopCluster(): Promise<unknown> {
    return this.runPgCtl('stop', '--mode', 'fast');
  }

  private runPgCtl(...parameters: string[]): Promise<unknown> {
    // PostgreSQL refuses to run as root.
    const prefix =
      process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
    const [command, ...commandArguments] = [
      ...prefix,
      PG_CTL_PATH,
      '--pgdata',
      this.directory,
      ...parameters,
    ];
    return promisify(execFile)(command, commandArguments, {cwd: '/'});
  }
}
