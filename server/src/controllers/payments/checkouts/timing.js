import { todayIn } from '#domain/dates.js';
import { postingDate } from '../../books/index.js';

// When a provider says that something happened. Its clock is not ours, so that is kept between `earliest` and now.
export function providerTiming(ctx, reported, earliest) {
  const notBefore = reported < earliest ? earliest : reported;
  const at = notBefore < ctx.now ? notBefore : ctx.now;
  return { at, date: postingDate(ctx, 'provider', todayIn(ctx.workspace.timeZone, at)) };
}
