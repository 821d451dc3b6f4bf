import path from 'node:path';

import type * as Libopus from 'libopus-wasm';

import type { VoiceCodec } from '@/services/codec';

import { createWasmCodec } from './wasmCodec';

/** libopus-wasm is ESM-only, so it is loaded by Node's own `require` and not by Jest's. */
export function loadNodeCodec(): Promise<VoiceCodec> {
  const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);
  const entryPath = path.join(__dirname, '../../node_modules/libopus-wasm/dist/index.js');
  const libopus = nodeRequire(entryPath) as typeof Libopus;
  return createWasmCodec(libopus);
}
