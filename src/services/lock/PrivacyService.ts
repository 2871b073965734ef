import type { Context } from '../context';

/** What the app switcher and screenshots may show. */
export class PrivacyService {
  constructor(private readonly context: Context) {}

  /** Null where screenshots are never blocked, so there is nothing to choose. */
  async allowsScreenshots(): Promise<boolean | null> {
    if (!this.context.privacy.blocksScreenshots) return null;
    return (
      (await this.context.database.read(({ flags }) => flags.get('allowScreenshots'))) !== null
    );
  }

  async allowScreenshots(allowed: boolean): Promise<void> {
    await this.context.database.write(({ flags }) =>
      flags.set('allowScreenshots', allowed ? 'yes' : null),
    );
    await this.apply();
  }

  async apply(): Promise<void> {
    await this.context.privacy.apply((await this.allowsScreenshots()) ?? false);
  }
}
