import isEqual from 'lodash/isEqual';
import type {GattClient} from '../../device/bluetooth';
import {
  type GlassesScreen,
  listScreenCommands,
} from '../../domain/sensors/glassesScreen';
import {
  decodeFlowControl,
  encodeGlassesCommand,
  GLASSES_COMMANDS,
  GLASSES_FLOW_CONTROL,
  type GlassesCommand,
} from '../../domain/sensors/protocols/activeLook';

/** The payload of Bluetooth's default packet size. */
const MIN_WRITE_SIZE = 20;

/** Draws on one pair of glasses. A screen that is replaced before it is written is skipped. */
export class GlassesDisplay {
  private requestedScreen?: GlassesScreen;
  private drawnScreen?: GlassesScreen;
  private pendingChunks: Uint8Array[] = [];
  private writeSize = MIN_WRITE_SIZE;
  private isWriteAllowed = true;
  private isWriting = false;

  constructor(private readonly gatt: GattClient) {
    gatt.subscribe(GLASSES_FLOW_CONTROL, bytes => {
      this.isWriteAllowed = decodeFlowControl(bytes) ?? this.isWriteAllowed;
      this.writeChunks();
    });
  }

  /** Until this resolves, and if it rejects, writes have the default size. */
  async negotiateWriteSize(): Promise<void> {
    this.writeSize = await this.gatt.requestMaxWriteSize();
  }

  showScreen(screen: GlassesScreen): void {
    this.requestedScreen = screen;
    this.writeChunks();
  }

  private splitCommand(command: GlassesCommand): Uint8Array[] {
    const frame = encodeGlassesCommand(command);
    const chunks = [];
    for (let offset = 0; offset < frame.length; offset += this.writeSize) {
      chunks.push(frame.subarray(offset, offset + this.writeSize));
    }
    return chunks;
  }

  private dequeueChunk(): Uint8Array | undefined {
    const {requestedScreen, drawnScreen} = this;
    if (!this.isWriteAllowed || requestedScreen === undefined) {
      return undefined;
    }
    if (
      this.pendingChunks.length === 0 &&
      !isEqual(requestedScreen, drawnScreen)
    ) {
      const commands = listScreenCommands(requestedScreen, drawnScreen);
      this.pendingChunks = commands.flatMap(command =>
        this.splitCommand(command),
      );
      this.drawnScreen = requestedScreen;
    }
    return this.pendingChunks.shift();
  }

  private async writeChunks(): Promise<void> {
    if (this.isWriting) {
      return;
    }
    this.isWriting = true;
    try {
      let chunk = this.dequeueChunk();
      while (chunk) {
        await this.gatt.writeValue(GLASSES_COMMANDS, chunk);
        chunk = this.dequeueChunk();
      }
    } catch {
      // The next screen is drawn from the start.
      this.pendingChunks = [];
      this.drawnScreen = undefined;
    }
    this.isWriting = false;
  }
}
