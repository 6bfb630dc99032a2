// In the largest unit that still counts two or more: 90 minutes, 30 hours, 3 days.
export function describeDuration(seconds, t) {
  const minutes = Math.max(1, Math.round(seconds / 60));
  if (minutes < 120) return t('inquiries:minutes', { count: minutes });
  const hours = Math.round(minutes / 60);
  return hours < 48 ? t('inquiries:hours', { count: hours }) : t('clients:days', { count: Math.round(hours / 24) });
}
