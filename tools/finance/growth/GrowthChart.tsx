import { LineChart } from '@/components/charts/LineChart';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import type { GrowthRow, GrowthSchedule } from '@/lib/finance/growth/growthSchedule';

type GrowthChartProps = { schedule: GrowthSchedule; contributionsLabel: string };

/** The balance over time, beside the money that was put in. */
export function GrowthChart({ schedule: { rows }, contributionsLabel }: GrowthChartProps) {
  const { formatMoney, formatNumber } = useNumberFormatter();
  const lastRow = rows[rows.length - 1];
  const getPoints = (amountKey: 'balance' | 'contributions') =>
    rows.map((row) => ({ x: row.years.toNumber(), y: row[amountKey].toNumber() }));
  const describeRow = ({ years, balance, contributions }: GrowthRow) =>
    `Year ${formatNumber(years, 3)}: balance ${formatMoney(balance)}, ${contributionsLabel.toLowerCase()} ${formatMoney(contributions)}`;

  return (
    <LineChart
      title="Balance over time"
      summary={`${describeRow(rows[0])}. ${describeRow(lastRow)}.`}
      series={[
        { label: 'Balance', accent: 'green', shape: 'area', points: getPoints('balance') },
        {
          label: contributionsLabel,
          accent: 'indigo',
          shape: 'area',
          points: getPoints('contributions'),
        },
      ]}
      xAxis={{ label: 'Years', isInteger: lastRow.years.greaterThanOrEqualTo(1) }}
      formatReadout={(index) => describeRow(rows[index])}
    />
  );
}
