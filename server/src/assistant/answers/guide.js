import { tasksFor } from '../guide/tasks.js';
import { say } from './reading.js';

const MOST_OTHERS = 3;

// "How do I…" is answered with a task of the guide, and the screen on which it starts.
export async function answerFromGuide(ctx, { question }) {
  const tasks = await tasksFor(question, ctx.language);
  const best = tasks[0]?.isSure ? tasks.shift() : undefined;
  const suggestions = tasks
    .slice(0, MOST_OTHERS)
    .map(({ title }) => ({ label: title, plan: { subject: 'guide', search: title } }));
  if (!best) {
    const headline = say(ctx, suggestions.length ? 'guide.nearest' : 'guide.none');
    return { kind: 'unclear', headline, suggestions, result: null };
  }
  return {
    kind: 'guide',
    headline: [
      say(ctx, 'guide.task', { title: best.title }),
      ctx.language !== 'en' && say(ctx, 'guide.inEnglish', { title: best.english }),
    ]
      .filter(Boolean)
      .join(' '),
    steps: best.steps,
    summary: best.steps,
    action: { label: say(ctx, 'guide.open'), href: best.screen },
    suggestions,
    result: null,
  };
}
