const COMMENT_OR_QUOTE = /\([^()]*\)|"[^"]*"/g;

const clausesOf = (header) =>
  header
    .toLowerCase()
    .replace(COMMENT_OR_QUOTE, '')
    .split(';')
    .map((clause) => clause.trim());

// Whether the receiving server found the sender's address forged, by its Authentication-Results (RFC 8601).
// Those come first and begin with its name. Others are from servers on the way, or from the sender.
export function failsAuthentication(headers) {
  const [nearest, ...others] = headers.map(clausesOf);
  if (!nearest) return false;
  const clauses = [nearest, ...others.filter(([server]) => server === nearest[0])].flat();
  const says = (verdict) => clauses.some((clause) => clause.replace(/\s*=\s*/, '=').split(/\s/)[0] === verdict);
  // Forwarding alone fails SPF, but leaves a signature whole.
  return says('dmarc=fail') || (says('spf=fail') && !says('dkim=pass') && !says('dmarc=pass'));
}
