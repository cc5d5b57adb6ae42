import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useMemo } from 'react';
import { Button } from '../../components/Button';
import { FormRow } from '../../components/form/FormRow';
import { TextField } from '../../components/form/TextField';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useShowError } from '../../hooks/dialogs';
import { useShareReport } from '../../hooks/mileageReport';
import { useSettings } from '../../hooks/settings';
import { useVehicleFormatters } from '../../hooks/vehicles/formatters';
import { calculateAmount, calculateTotals } from '../../lib/report/mileageReport';
import type { MileageReport } from '../../lib/report/reportHtml';
import { useRateForm } from './rateForm';
import { ReportTotals } from './ReportTotals';

const RATE_LABELS = { km: 'Rate per km', mi: 'Rate per mile' };

/** The totals of a period that has trips, the optional rate and the share button. */
export function ReportForm({
  vehicle,
  period,
  entries,
}: Omit<MileageReport, 'ratePerKm'>): ReactNode {
  const { unit, currency } = useSettings();
  const { formatAmount } = useVehicleFormatters();
  const showError = useShowError();
  const { form, ratePerKm } = useRateForm();
  const totals = useMemo(() => calculateTotals(entries), [entries]);
  const { mutate: shareReport, isPending } = useMutation({
    mutationFn: useShareReport(),
    onError: () =>
      showError('Couldn’t make the PDF', 'Check that your phone has free storage, then try again.'),
  });

  return (
    <>
      <ReportTotals totals={totals} />
      <RowGroup label="Business rate">
        <TextField
          control={form.control}
          name="rate"
          label={RATE_LABELS[unit]}
          placeholder="Optional"
          inputMode="decimal"
          unit={currency}
        />
        {ratePerKm !== null && (
          <FormRow label="Amount">
            <Text variant="heading" color="car" isTabular>
              {formatAmount(calculateAmount(totals, ratePerKm))}
            </Text>
          </FormRow>
        )}
      </RowGroup>
      <Button
        label="Share PDF"
        icon="share-outline"
        color="car"
        isBusy={isPending}
        onPress={form.handleSubmit(() => shareReport({ vehicle, period, entries, ratePerKm }))}
      />
      <Text variant="secondary" color="secondary" isCentered>
        The PDF lists every trip. Check what your employer or tax office asks for before you send
        it.
      </Text>
    </>
  );
}
