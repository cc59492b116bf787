export type Dialer = {
  /** The device's ISO 3166-1 region, which selects the emergency number. */
  getRegionCode(): string | null;
  /** Rejects when the device cannot place calls. */
  openDialer(phoneNumber: string): Promise<void>;
};
