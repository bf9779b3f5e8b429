// The calling convention of modules/card-scanner/cpp/wasm/wasm_binding.cpp.

type OperationName =
  | 'detectQuad'
  | 'refineQuad'
  | 'rectifyImage'
  | 'enhanceImage'
  | 'measureSharpness'
  | 'analyzeFrame'

export type WasmExports = Record<OperationName, (argumentsAddress: number) => number> & {
  memory: WebAssembly.Memory
  _initialize(): void
  allocateBytes(byteLength: number): number
  freeBytes(address: number): void
  getErrorMessage(): number
}

/** Bytes are copied into the module's memory, and passed as their address and their length. */
export type WasmArgument = number | Uint8Array

/** Reads the values of a result in order. It is valid until the next call into the module. */
export interface ResultReader {
  readNumber(): number
  readBoolean(): boolean
  readBytes(): Uint8Array
}

function createResultReader({ buffer }: WebAssembly.Memory, address: number): ResultReader {
  const values = new DataView(buffer, address)
  let readCount = 0
  const readNumber = (): number =>
    values.getFloat64(readCount++ * Float64Array.BYTES_PER_ELEMENT, true)
  return {
    readNumber,
    readBoolean: () => readNumber() === 1,
    readBytes: () => new Uint8Array(buffer, readNumber(), readNumber()).slice(),
  }
}

function readErrorMessage(wasm: WasmExports): string {
  const bytes = new Uint8Array(wasm.memory.buffer, wasm.getErrorMessage())
  return String.fromCharCode(...bytes.subarray(0, bytes.indexOf(0)))
}

/** Calls one operation. It throws a RangeError with the core's message for an invalid argument. */
export function callWasm(
  wasm: WasmExports,
  operationName: OperationName,
  wasmArguments: WasmArgument[],
): ResultReader {
  const allocatedAddresses: number[] = []

  function copyToMemory(bytes: Uint8Array): number {
    const address = wasm.allocateBytes(bytes.byteLength)
    allocatedAddresses.push(address)
    new Uint8Array(wasm.memory.buffer).set(bytes, address)
    return address
  }

  try {
    const values = wasmArguments.flatMap(argument =>
      typeof argument === 'number' ? [argument] : [copyToMemory(argument), argument.byteLength],
    )
    const argumentsAddress = copyToMemory(new Uint8Array(Float64Array.from(values).buffer))
    const resultAddress = wasm[operationName](argumentsAddress)
    if (resultAddress === 0) throw new RangeError(readErrorMessage(wasm))
    return createResultReader(wasm.memory, resultAddress)
  } finally {
    allocatedAddresses.forEach(address => wasm.freeBytes(address))
  }
}
