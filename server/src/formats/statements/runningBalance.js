const follows = (lines, amountOf) =>
  lines.filter((line, at) => at > 0 && lines[at - 1].balance + amountOf(line) === line.balance).length;

// How many of the lines lead from one running balance to the next, in the file's order or its reverse.
export const agreement = (lines, amountOf) => Math.max(follows(lines, amountOf), follows(lines.toReversed(), amountOf));

// The running balance after the last day's last line. Banks list the newest line first or last.
export function closingOf(lines) {
  const date = lines.reduce((latest, line) => (line.date > latest ? line.date : latest), '');
  const [forwards, backwards] = [lines, lines.toReversed()].map((it) => follows(it, ({ amount }) => amount));
  const isNewestFirst = forwards === backwards ? lines[0]?.date > lines.at(-1)?.date : backwards > forwards;
  const last = (isNewestFirst ? lines : lines.toReversed()).find((line) => line.date === date);
  return last?.balance === undefined ? undefined : { date, amount: last.balance };
}
