/** Key-value storage for interface state that is safe to lose. */
export type Preferences = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
};
