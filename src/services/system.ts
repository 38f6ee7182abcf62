import type { Unsubscribe } from './subscription';

export interface SystemService {
  appVersion: string;
  /** The phone's preferred languages, most preferred first, such as `['sv', 'en']`. */
  getLanguageCodes(): string[];
  /** Returns a random UUID. */
  createId(): string;
  /** Reports the current state at once, then each change. */
  watchIsOnline(onChange: (isOnline: boolean) => void): Unsubscribe;
  /** Reports changes between foreground and background. iOS's `inactive` state is not one. */
  watchIsForeground(onChange: (isForeground: boolean) => void): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  playSelectionHaptic(): void;
  hideSplashScreen(): void;
}
