import type { KeyValueStore } from '../types/device';
import { setCurrencyCode } from '../utils/currency';

const STORAGE_KEY = 'plait.currencyCode';

/** Gives `formatMoney` the server's currency, and stores it for an offline start. */
export class CurrencySetting {
  private isKnown = false;
  private request: Promise<void> | null = null;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly requestSettings: () => Promise<{ currencyCode: string }>,
  ) {}

  async restoreCurrency(): Promise<void> {
    const storedCode = await this.storage.getItem(STORAGE_KEY);
    if (storedCode) this.applyCurrency(storedCode);
  }

  /** Requests the currency until one request succeeds. It waits only while none is known. */
  async ensureCurrency(): Promise<void> {
    this.request ??= this.loadCurrency().catch(() => {
      this.request = null;
    });
    if (!this.isKnown) await this.request;
  }

  private async loadCurrency(): Promise<void> {
    const { currencyCode } = await this.requestSettings();
    this.applyCurrency(currencyCode);
    await this.storage.setItem(STORAGE_KEY, currencyCode);
  }

  private applyCurrency(currencyCode: string): void {
    setCurrencyCode(currencyCode);
    this.isKnown = true;
  }
}
