import type {Clipboard} from '../../src/device/clipboard';

export class FakeClipboard implements Clipboard {
  text = '';

  async getText(): Promise<string> {
    return this.text;
  }

  setText(text: string): void {
    this.text = text;
  }
}
