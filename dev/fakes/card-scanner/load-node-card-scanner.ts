import { readFileSync } from 'node:fs'
import path from 'node:path'

import { createWasmCardScanner, type WasmCardScanner } from './wasm-card-scanner'

/** Returns a new instance of the committed WebAssembly build, for tests and scripts. */
export function loadNodeCardScanner(): Promise<WasmCardScanner> {
  return createWasmCardScanner(readFileSync(path.join(__dirname, 'card-scanner.wasm')))
}
