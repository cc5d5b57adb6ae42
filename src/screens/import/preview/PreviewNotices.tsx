import type { ReactNode } from 'react';
import { Notice } from '../../../components/Notice';
import type { ImportPreview } from '../../../db/importRecords';
import { useFormatters } from '../../../hooks/locale';
import { useSettings } from '../../../hooks/settings';
import { countDuplicates, countNewRecords, countReviewMarks } from '../../../lib/import/plan';
import { countSkippedRows } from '../../../lib/import/problems';

type Props = Pick<ImportPreview, 'plans' | 'currency' | 'skips' | 'adjustments'>;

export function PreviewNotices({ plans, currency, skips, adjustments }: Props): ReactNode {
  const { formatCount } = useFormatters();
  const settings = useSettings();
  const duplicateCount = countDuplicates(plans);
  const skippedRowCount = countSkippedRows(skips);
  const reviewCount = countReviewMarks(plans);
  const duplicateMessage =
    countNewRecords(plans) === 0
      ? 'You already have every record in this file.'
      : `${formatCount(duplicateCount, 'record')} that you already have won’t be added again.`;
  return (
    <>
      {duplicateCount > 0 && (
        <Notice icon="checkmark-circle" color="success" message={duplicateMessage} />
      )}
      {skippedRowCount > 0 && (
        <Notice
          icon="alert-circle"
          color="warning"
          message={`${formatCount(skippedRowCount, 'row')} will be skipped. See why below.`}
        />
      )}
      {reviewCount > 0 && (
        <Notice
          icon="warning"
          color="warning"
          message={`${formatCount(reviewCount, 'refuel')} out of odometer order will be imported and marked for review.`}
        />
      )}
      {adjustments.length > 0 && (
        <Notice
          icon="information-circle"
          message="Some rows are for another tank, fuel or currency. See below how they’re kept."
        />
      )}
      {currency !== undefined && currency !== settings.currency && (
        <Notice
          icon="cash"
          message={`The prices are in ${currency}. They’ll be shown as ${settings.currency}, your currency in Settings, without converting.`}
        />
      )}
    </>
  );
}
