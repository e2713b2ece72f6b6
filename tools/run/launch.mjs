// `node tools/run/launch.mjs SCRIPT.ts` is `tsx SCRIPT.ts`, after installing what is missing and reading `.env`.
import './install.mjs';
import './dotEnv.mjs';

await import('tsx/cli');
