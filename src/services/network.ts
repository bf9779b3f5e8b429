export interface Network {
  /** Reads the operating system's connection state. It sends no request. */
  isConnected(): Promise<boolean>
}
