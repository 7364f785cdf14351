export interface LinkListener {
  onMessage(text: string): void;
  /** Called on every change, and soon after subscribing if the other device is already in reach. */
  onConnection(connected: boolean): void;
}

/** The local link between watch and phone. It may lose, repeat and reorder messages. */
export interface SyncLink {
  /** Best effort: it may reject, and resolving does not mean that the message arrived. */
  send(text: string): Promise<void>;
  subscribe(listener: LinkListener): () => void;
}
