import {SensorSimulator} from './sensorSimulator';

const UUID_PREFIX = '0783b03e-8535-b5a0-7140-a304d2495c';
const OPCODES = {clear: 0x01, luminance: 0x10, text: 0x37, hold: 0x39};
const LENGTH_OFFSET = 3;
const TEXT_OFFSET = 7;

/** Reassembles ActiveLook frames, and keeps the text that the wearer would see. */
export class GlassesSimulator extends SensorSimulator {
  visibleLines: string[] = [];
  luminance?: number;
  private drawnLines: string[] = [];
  private receivedBytes: number[] = [];

  constructor() {
    super({
      name: 'ENGO 2 090112',
      manufacturerData: [0xfa, 0xda, 0x08, 0xf2],
      batteryPct: 90,
    });
    this.addService(`${UUID_PREFIX}b7`, {
      [`${UUID_PREFIX}b9`]: {},
      [`${UUID_PREFIX}ba`]: {onWrite: bytes => this.receiveBytes(bytes)},
    });
  }

  setBufferFull(isFull: boolean): void {
    this.sendNotification(`${UUID_PREFIX}b9`, [isFull ? 0x02 : 0x01]);
  }

  closeConnection(): void {
    super.closeConnection();
    this.receivedBytes = [];
    this.visibleLines = [];
  }

  private receiveBytes(bytes: Uint8Array): void {
    const buffer = this.receivedBytes;
    buffer.push(...bytes);
    while (buffer.length >= buffer[LENGTH_OFFSET]) {
      const frame = buffer.splice(0, buffer[LENGTH_OFFSET]);
      this.runCommand(frame[1], frame.slice(LENGTH_OFFSET + 1, -1));
    }
  }

  private runCommand(opcode: number, data: number[]): void {
    if (opcode === OPCODES.clear) {
      this.drawnLines = [];
    } else if (opcode === OPCODES.luminance) {
      this.luminance = data[0];
    } else if (opcode === OPCODES.text) {
      this.drawnLines.push(String.fromCharCode(...data.slice(TEXT_OFFSET, -1)));
    } else if (opcode === OPCODES.hold && data[0] === 0x01) {
      this.visibleLines = [...this.drawnLines];
    }
  }
}
