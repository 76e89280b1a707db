export interface KeepAwake {
  setScreenAwake(isAwake: boolean): void;
}
