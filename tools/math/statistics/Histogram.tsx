import { BarChart } from '@/components/charts/BarChart';
import { TableCard } from '@/components/table/TableCard';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import type { Bin } from '@/lib/statistics/histogram';

/** The chart of `bins`, and the table of their counts. */
export function Histogram({ bins }: { bins: readonly Bin[] }) {
  const { formatExact, formatInteger } = useNumberFormatter();
  const describeBin = ({ start, end, count }: Bin) =>
    `From ${formatExact(start)} to under ${formatExact(end)}: ${formatInteger(count)}`;
  return (
    <>
      <BarChart
        title="Histogram"
        summary={`Histogram. ${bins.map(describeBin).join('. ')}`}
        barLabels={bins.map(({ start }) => formatExact(start))}
        series={[
          { label: 'Number of values', accent: 'teal', values: bins.map(({ count }) => count) },
        ]}
        xLabel="Value at which each bar starts"
        formatReadout={(binIndex) => describeBin(bins[binIndex])}
      />
      <TableCard
        title="Frequencies"
        columns={['From', 'To under', 'Count']}
        rowCount={bins.length}
        formatRow={(binIndex, formatter) => {
          const { start, end, count } = bins[binIndex];
          return [start, end, count].map(formatter.formatExact);
        }}
      />
    </>
  );
}
