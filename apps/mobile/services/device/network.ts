export interface Network {
  /** Tells of each loss of connection, and of each moment worth trying again. Returns a function that stops it. */
  watch(listener: (connected: boolean) => void): () => void;
}
