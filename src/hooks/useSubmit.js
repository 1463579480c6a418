import { useRuntime } from './useRuntime.js';

/**
 * Returns `submit(type, payload)`, which also takes `[{ type, payload }, ...]` and then saves all
 * or none. It resolves once the change is on disk, and rejects when storage fails.
 */
export function useSubmit() {
  return useRuntime().engine.submit;
}
