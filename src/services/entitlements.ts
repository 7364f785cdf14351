/** Nothing is locked or sold in this release, so no screen asks. */
export interface Entitlements {
  isUnlocked(feature: string): Promise<boolean>;
  purchase(id: string): Promise<void>;
}
