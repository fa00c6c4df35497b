import { MultiBar } from 'cli-progress';

/** A bar on a terminal, and plain lines elsewhere. */
export function startProgress(title, total) {
  const bars = new MultiBar({
    format: `${title} {bar} {value}/{total} {step}`,
    clearOnComplete: true,
    gracefulExit: false,
  });
  const bar = bars.create(total, 0, { step: '' });
  return {
    begin: (step) => bar.update({ step }),
    end: () => bar.increment(),
    log: (line) => (process.stderr.isTTY ? bars.log(`${line}\n`) : console.error(line)),
    stop() {
      if (process.stderr.isTTY) bars.update();
      bars.stop();
    },
  };
}
