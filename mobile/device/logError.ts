/** Writes to the system log: Xcode's console or logcat. */
export function logError(context: string, error: unknown): void {
  console.error(`${context}:`, error);
}
