export function watchNetwork(onChange) {
  const events = ['online', 'offline'];
  const report = () => onChange(navigator.onLine);
  events.forEach((event) => window.addEventListener(event, report));
  report();
  return () => events.forEach((event) => window.removeEventListener(event, report));
}
