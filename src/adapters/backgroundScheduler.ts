export interface BackgroundScheduler {
  /**
   * Sets the one task that the OS runs while the app is in the background:
   * at most every 15 minutes, for about 30 seconds.
   */
  registerTask(task: () => Promise<void>): Promise<void>;
}
