import { SegmentedControl } from '@/components/SegmentedControl';
import { TableCard } from '@/components/table/TableCard';
import { useToolInputs } from '@/hooks/useToolInputs';
import type { MortgageOffer } from '@/lib/finance/loan/mortgageOffer';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { formatApr } from '../loan/loanMethod';
import { ScheduleTable } from '../loan/ScheduleTable';

type OfferId = 'A' | 'B';

const OFFER_OPTIONS = [
  { value: 'A', label: 'Offer A' },
  { value: 'B', label: 'Offer B' },
] as const;

type ComparisonRow = [
  label: string,
  format: (offer: MortgageOffer, formatter: NumberFormatter) => string,
];

const COMPARISON_ROWS: readonly ComparisonRow[] = [
  ['Loan amount', ({ loan }, { formatMoney }) => formatMoney(loan.principal)],
  ['Paid up front', ({ upfrontAmount }, { formatMoney }) => formatMoney(upfrontAmount)],
  ['Loan payment', ({ loan }, { formatMoney }) => formatMoney(loan.payment)],
  ['Total interest', ({ schedule }, { formatMoney }) => formatMoney(schedule.totalInterest)],
  ['Interest and fees', ({ financeCharge }, { formatMoney }) => formatMoney(financeCharge)],
  ['APR', ({ aprPercent }, formatter) => formatApr(aprPercent, formatter)],
];

type OfferTablesProps = { offers: Record<OfferId, MortgageOffer>; cheaperOfferId: OfferId };

/** Both offers side by side, and the schedule of the selected one, at first the cheaper. */
export function OfferTables({ offers, cheaperOfferId }: OfferTablesProps) {
  const { savedInputs, saveInputs } = useToolInputs('mortgage');
  const savedOption = OFFER_OPTIONS.find(({ value }) => value === savedInputs.scheduleOfferId);
  const offerId = savedOption?.value ?? cheaperOfferId;

  function formatRow(rowIndex: number, formatter: NumberFormatter): string[] {
    const [label, formatValue] = COMPARISON_ROWS[rowIndex];
    return [label, formatValue(offers.A, formatter), formatValue(offers.B, formatter)];
  }

  return (
    <>
      <TableCard
        title="Side by side"
        columns={['Item', 'Offer A', 'Offer B']}
        rowCount={COMPARISON_ROWS.length}
        formatRow={formatRow}
      />
      <ScheduleTable rows={offers[offerId].schedule.rows} firstPaymentDate={null}>
        <SegmentedControl
          label="Schedule of"
          options={OFFER_OPTIONS}
          value={offerId}
          onChange={(scheduleOfferId) => saveInputs({ scheduleOfferId })}
        />
      </ScheduleTable>
    </>
  );
}
