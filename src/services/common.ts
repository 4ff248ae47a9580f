export type Unsubscribe = () => void;

/** Options of a long-running operation. After an abort it rejects with the code `cancelled`. */
export type TaskOptions = {
  signal?: AbortSignal;
  /** Receives values from 0 to 1. */
  onProgress?: (progress: number) => void;
};
