import { cpus } from 'node:os';

const SLOWEST_SHOWN = 10;
// A test's line, as node:test and as Playwright print it.
const TIMED_TEST = /^(?:✔ | {2}✓ +\d+ )(.*) \(([\d.]+)(ms|s|m)\)$/gm;
const SECONDS = { ms: 0.001, s: 1, m: 60 };

const sum = (outcomes, field) => Math.round(outcomes.reduce((total, outcome) => total + outcome[field], 0));
const nameOf = ({ stage, title }) => `${stage}: ${title}`;

function figuresOf(outcomes) {
  const [passed, failed, seconds, used] = ['passed', 'failed', 'seconds', 'processorSeconds'].map((it) =>
    sum(outcomes, it),
  );
  return `(${passed}/${passed + failed}, ${seconds} s, processor ${used} s)`;
}

// Each task gets one line as it ends, and its whole output if it failed.
export function printOutcome(outcome) {
  console.log(`${outcome.failed ? '✖' : '✔'} ${outcome.stage} ${figuresOf([outcome])} ${outcome.title}`);
  if (outcome.failed) console.log(outcome.output);
}

const slowestTests = (outcomes) =>
  outcomes
    .flatMap(({ stage, output }) =>
      [...output.matchAll(TIMED_TEST)].map(([, title, time, unit]) => ({ stage, title, time: time * SECONDS[unit] })),
    )
    .sort((a, b) => b.time - a.time)
    .slice(0, SLOWEST_SHOWN)
    .map((test) => `  ${Math.round(test.time)} s  ${nameOf(test)}`);

const machineSeconds = () => cpus().reduce((total, { times }) => total + times.user + times.nice + times.sys, 0) / 1000;

// Call it as the run starts. The machine's time takes in PostgreSQL and Chromium, which no task's own time does.
export function startSummary() {
  const [started, usedBefore] = [Date.now(), machineSeconds()];
  return (outcomes, skipped) => {
    const [seconds, used] = [(Date.now() - started) / 1000, machineSeconds() - usedBefore].map(Math.round);
    const stages = [...new Set(outcomes.map(({ stage }) => stage))];
    const slowest = slowestTests(outcomes);
    return [
      slowest.length > 0 ? '\nThe slowest tests:' : '',
      ...slowest,
      'By stage:',
      ...stages.map((stage) => `  ${stage} ${figuresOf(outcomes.filter((it) => it.stage === stage))}`),
      `${seconds} s in all, with ${used} processor seconds on the whole machine.\n`,
      ...skipped,
      ...outcomes.filter(({ failed }) => failed).map((outcome) => `Failed: ${nameOf(outcome)}`),
      `${sum(outcomes, 'passed')} passed, ${sum(outcomes, 'failed')} failed`,
    ].join('\n');
  };
}
