import type { AppSession, SessionOptions } from '../../test/browser/harness/app-session';

/** Each file in `scenarios/` exports an array of these, named `scenarios`. */
export interface Scenario extends SessionOptions {
  /** In kebab case. The file's name is put in front of it. */
  name: string;
  /** Brings the screen into its state, and resolves once that state is visible. */
  prepare(app: AppSession): Promise<unknown>;
}
