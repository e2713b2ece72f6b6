// npm runs `prepare` before it packs this folder or installs it from git, but also after every install in
// a clone. Only a package needs the web export, and it is built without the packer's key and addresses.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const packing = ['pack', 'publish'].includes(process.env.npm_command ?? '');
const forAnotherProject = realpathSync(process.env.npm_config_local_prefix ?? '.') !== realpathSync('.');

if (packing || forAnotherProject) {
  const { status } = spawnSync(
    process.execPath,
    ['tools/run/launch.mjs', 'tools/web/main.ts', '--no-settings'],
    {
      // Scripts read the archive's name from the standard output of `npm pack`.
      stdio: ['ignore', process.stderr, process.stderr],
    },
  );
  process.exit(status ?? 1);
}
