import { LineChart } from '@/components/charts/LineChart';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import type { GrowthSchedule } from '@/lib/finance/growth/growthSchedule';

import { GrowthTable } from './GrowthTable';

type RetirementTimelineProps = {
  currentAge: number;
  projection: { savingSchedule: GrowthSchedule; drawdownSchedule: GrowthSchedule };
};

/** The savings by age: one chart, and a table for each side of retirement. */
export function RetirementTimeline({ currentAge, projection }: RetirementTimelineProps) {
  const { formatMoney } = useNumberFormatter();
  const { savingSchedule, drawdownSchedule } = projection;
  const rows = [...savingSchedule.rows, ...drawdownSchedule.rows.slice(1)];
  const points = rows.map(({ balance }, index) => ({
    x: currentAge + index,
    y: balance.toNumber(),
  }));
  const retirementIndex = savingSchedule.rows.length - 1;
  const describeRow = (index: number) =>
    `Age ${currentAge + index}: ${formatMoney(rows[index].balance)}`;

  return (
    <>
      <LineChart
        title="Savings by age"
        summary={[0, retirementIndex, rows.length - 1].map(describeRow).join('. ')}
        series={[
          { label: 'Saving', accent: 'green', shape: 'area', points },
          {
            label: 'Retired',
            accent: 'indigo',
            shape: 'area',
            points: points.slice(retirementIndex),
          },
        ]}
        xAxis={{ label: 'Age', isInteger: true }}
        formatReadout={describeRow}
      />
      <GrowthTable
        title="Until retirement"
        schedule={savingSchedule}
        columns={['Deposits', 'Growth', 'Balance']}
        startAge={currentAge}
      />
      <GrowthTable
        title="In retirement"
        schedule={drawdownSchedule}
        columns={['Withdrawn', 'Growth', 'Balance']}
        startAge={currentAge + retirementIndex}
      />
    </>
  );
}
