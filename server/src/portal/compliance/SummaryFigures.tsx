import type { FC } from 'hono/jsx';
import { formatNumber, formatPercent } from '../../domain/numberFormat.ts';
import { LATE_START_THRESHOLD_MINUTES } from '../../domain/serviceStatus.ts';
import type {
  ComplianceSummary,
  Ratio,
} from '../../features/compliance/schemas.ts';
import { formatCount, formatMinutes } from '../../formatting/quantities.ts';
import { formatCompletionCounts } from '../components/completionText.ts';
import { Phrases } from '../components/Phrases.tsx';

function formatRatio({ count, totalCount }: Ratio): string {
  return `${formatNumber(count)} of ${formatNumber(totalCount)}`;
}

const Figure: FC<{ label: string; value: string; detail: string }> = ({
  label,
  value,
  detail,
}) => (
  <div class="card">
    <dt class="field-label">{label}</dt>
    <dd class="figure">{value}</dd>
    <dd class="muted small">
      <Phrases text={detail} />
    </dd>
  </div>
);

export const SummaryFigures: FC<{ summary: ComplianceSummary }> = ({
  summary,
}) => {
  const { servicedDates, onTimeStarts, completion, photoCoverage } = summary;
  const { medianMinutes, acknowledgedCount, unacknowledgedCount } =
    summary.acknowledgement;
  return (
    <dl class="figure-grid">
      <Figure
        label="Nights serviced"
        value={formatRatio(servicedDates)}
        detail="Scheduled nights, without cancelled ones"
      />
      <Figure
        label="On-time starts"
        value={formatPercent(onTimeStarts.pct)}
        detail={`${formatRatio(onTimeStarts)} on site within ${LATE_START_THRESHOLD_MINUTES} minutes`}
      />
      <Figure
        label="Completion"
        value={formatPercent(completion.completionPct)}
        detail={formatCompletionCounts(completion)}
      />
      <Figure
        label="Photo coverage"
        value={formatPercent(photoCoverage.pct)}
        detail={`${formatRatio(photoCoverage)} scheduled doors have a photo`}
      />
      <Figure
        label="Violations"
        value={formatNumber(summary.violationCount)}
        detail={`${formatCount(summary.repeatUnits.length, 'repeat unit')} · dismissed ones are left out`}
      />
      <Figure
        label="Time to acknowledge"
        value={medianMinutes === null ? '—' : formatMinutes(medianMinutes)}
        detail={`Median of ${formatCount(acknowledgedCount, 'issue')} · ${formatNumber(unacknowledgedCount)} waiting`}
      />
    </dl>
  );
};
