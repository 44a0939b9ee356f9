/** Resolves on Ctrl-C, `kill` or a closed terminal, instead of ending the process. */
export function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve());
    }
  });
}
