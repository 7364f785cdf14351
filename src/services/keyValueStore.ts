/** The part of AsyncStorage that Tapside uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  /** One transaction: every entry is written, or none is. */
  setMany(entries: Record<string, string>): Promise<void>;
}
