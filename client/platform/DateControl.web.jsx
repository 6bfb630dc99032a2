import { TZDate } from '@date-fns/tz';

const toWallClock = (instant, timeZone) => new TZDate(instant, timeZone).toISOString().slice(0, 16);

function toInstant(wallClock, timeZone) {
  const [year, month, day, hour, minute] = wallClock.split(/\D/).map(Number);
  return new Date(+new TZDate(year, month - 1, day, hour, minute, timeZone)).toISOString();
}

// While a year is being typed it reads 0002, 0020, 0202, which a time zone would mangle.
const isConvertible = (text) => /^(19|2\d)\d\d-/.test(text);

// A browser orders day and month by its own language, not the app's. So `children` spell the date until it is edited.
export function DateControl({ mode, value, onChange, label, timeZone, disabled, children }) {
  const convert = (text, change) => (mode !== 'date' && isConvertible(text) ? change(text, timeZone) : text);
  return (
    <div className="relative flex min-w-0 flex-1">
      <input
        type={mode === 'date' ? 'date' : 'datetime-local'}
        aria-label={label}
        disabled={disabled}
        max={mode === 'date' ? '2999-12-31' : '2999-12-31T23:59'}
        value={convert(value ?? '', toWallClock)}
        onChange={({ target }) => onChange(convert(target.value, toInstant) || null)}
        className="peer h-12 w-0 min-w-0 flex-1 bg-transparent font-regular text-base text-title opacity-0 focus-within:opacity-100"
      />
      <div aria-hidden className="pointer-events-none absolute inset-0 flex items-center peer-focus-within:hidden">
        {children}
      </div>
    </div>
  );
}
