#!/usr/bin/env node
import '../tools/run/dotEnv.mjs';

// The command writes only below the current folder, and tsx would keep a cache in the system's.
process.env.TSX_DISABLE_CACHE = '1';

await import('tsx');
await import('../tools/cli/main.ts');
