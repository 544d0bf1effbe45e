// npm runs this for a plain install too, which should stay quick. Only a pack, a publish, or an install
// from a git URL (where npm was started in another folder) needs the build.
const { spawnSync } = require('node:child_process');
const { realpathSync } = require('node:fs');

const packing = ['pack', 'publish'].includes(process.env.npm_command);
const fromElsewhere = realpathSync(process.env.INIT_CWD ?? '.') !== realpathSync('.');
if (packing || fromElsewhere) {
  // To stderr, so that the output of `npm pack` is still just the file's name.
  process.exitCode = spawnSync('npm run build', { shell: true, stdio: ['ignore', 2, 2] }).status ?? 1;
}
