import type { Clipboard } from '../../src/platform/clipboard';
import type { Links } from '../../src/platform/links';
import type { Locale } from '../../src/platform/locale';
import type { Sharing } from '../../src/platform/sharing';
import type { Splash } from '../../src/platform/splash';

export class FakeClipboard implements Clipboard {
  text = '';

  copyText(text: string): void {
    this.text = text;
  }
}

export class FakeLinks implements Links {
  readonly openedUrls: string[] = [];
  /** The schemes that an installed app handles. */
  schemes = ['http', 'https', 'tel'];
  private readonly onOpen?: (url: string) => void;

  constructor(onOpen?: (url: string) => void) {
    this.onOpen = onOpen;
  }

  async canOpenUrl(url: string): Promise<boolean> {
    return this.schemes.some(scheme => url.startsWith(`${scheme}:`));
  }

  async openUrl(url: string): Promise<void> {
    if (!(await this.canOpenUrl(url))) {
      throw new Error(`no app handles url "${url}"`);
    }
    this.openedUrls.push(url);
    this.onOpen?.(url);
  }
}

export class FakeLocale implements Locale {
  language: 'ko' | 'en' = 'en';
  timeZone = 'Asia/Seoul';

  getLanguage(): 'ko' | 'en' {
    return this.language;
  }

  getTimeZone(): string {
    return this.timeZone;
  }
}

export class FakeSharing implements Sharing {
  readonly sharedTexts: string[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}

export class FakeSplash implements Splash {
  isVisible = true;

  async hide(): Promise<void> {
    this.isVisible = false;
  }
}
