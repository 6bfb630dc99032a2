import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDayAndMonth, formatMonth } from '#domain/dates.js';
import { periodOfMonth } from '#domain/periods.js';
import { useFormat } from '@/store';
import { documentsHref } from '../../reports/links';
import { useReport } from '../../reports/queries';
import { useToday } from '../queries';
import { KINDS } from '../tasks/kinds';
import { Figure, FigureCard, SideFigure } from './Figure';
import { Trend } from './Trend';

export function Owed({ unpaid }) {
  const { t } = useTranslation('home');
  const { money } = useFormat();
  const { overdue, overdueCount } = useToday().data?.money ?? {};
  return (
    <FigureCard>
      <Figure
        variant="figure"
        label={t('figures.unpaidTotal')}
        text={unpaid === undefined ? undefined : money(unpaid)}
        href="/documents?type=salesInvoice&status=unpaid"
      />
      {unpaid > 0 && overdue !== undefined ? (
        <View>
          <View aria-hidden className="mx-4 mt-1 h-2 overflow-hidden rounded-full bg-line">
            <View className="h-2 rounded-full bg-danger" style={{ width: `${Math.min(overdue / unpaid, 1) * 100}%` }} />
          </View>
          <SideFigure
            label={overdueCount ? t('figures.overdue', { count: overdueCount }) : t('figures.noneOverdue')}
            text={overdueCount ? money(overdue) : ''}
            tone={overdueCount ? 'bad' : 'body'}
            href={KINDS.chase.all}
          />
        </View>
      ) : null}
    </FigureCard>
  );
}

const salesOf = (label, month) => documentsHref(label, { booked: 'sales', ...periodOfMonth(month) });

export function Revenue({ revenue }) {
  const { t } = useTranslation('home');
  const [{ money, today, locale }, months = []] = [useFormat(), useToday().data?.money?.months];
  const [label, last] = [t('figures.revenueThisMonth'), months.at(-2)];
  const hasHistory = months.some(({ amount }) => amount);
  return (
    <FigureCard>
      <Figure
        label={label}
        text={revenue === undefined ? undefined : money(revenue)}
        href={salesOf(label, today().slice(0, 7))}
      >
        {hasHistory ? <Trend values={months.map(({ amount }) => amount)} marked={months.length - 1} /> : null}
      </Figure>
      {hasHistory ? (
        <SideFigure
          label={t('figures.lastMonth')}
          text={money(last.amount)}
          href={salesOf(formatMonth(last.month, locale), last.month)}
        />
      ) : null}
    </FigureCard>
  );
}

// A firm with no money in or out has no forecast to show.
export function CashAhead() {
  const { t } = useTranslation('home');
  const [{ money, locale }, { report }] = [useFormat(), useReport('cashAhead')];
  if (!report || !(report.opening || report.moneyIn || report.moneyOut)) return null;
  const { rows, lowest } = report;
  const dayOf = ({ to }) => ({ date: formatDayAndMonth(to, locale) });
  const href = '/reports/cashAhead';
  return (
    <FigureCard>
      <Figure label={t('figures.cashAhead', dayOf(rows.at(-1)))} text={money(report.balance)} href={href}>
        <Trend values={rows.map(({ balance }) => balance)} marked={rows.length - 1} />
      </Figure>
      {lowest.balance < 0 ? (
        <SideFigure
          tone="bad"
          label={t('figures.cashLowest', dayOf(lowest))}
          text={money(lowest.balance)}
          href={href}
        />
      ) : (
        <SideFigure label={t('figures.cashNow')} text={money(report.opening)} href="/bank-accounts" />
      )}
    </FigureCard>
  );
}
