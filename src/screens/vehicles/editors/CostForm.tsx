import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import * as z from 'zod/v3';
import { FormScreen } from '../../../components/form/FormScreen';
import { SelectRow } from '../../../components/form/SelectRow';
import { TextField } from '../../../components/form/TextField';
import { RowGroup } from '../../../components/RowGroup';
import { COST_CATEGORY_ICONS } from '../../../components/vehicles/costIcons';
import { useRegion } from '../../../hooks/locale';
import { useSettings } from '../../../hooks/settings';
import { useSaveCost } from '../../../hooks/vehicles/costs';
import { COST_CATEGORY_LABELS } from '../../../lib/vehicles/labels';
import { createAmountField } from '../../../lib/vehicles/numberFields';
import { COST_CATEGORIES, type CostItem } from '../../../lib/vehicles/types';
import { useServices } from '../../../services/services';
import { useRecordDeletion } from '../recordDeletion';
import { useGetCurrentMinute } from './currentMinute';
import { createNumberSchema, recordSchema } from './fields';
import { RecordFields } from './RecordFields';
import type { RecordFormProps } from './RecordLoader';

const CATEGORY_OPTIONS = COST_CATEGORIES.map((value) => ({
  value,
  label: COST_CATEGORY_LABELS[value],
  icon: COST_CATEGORY_ICONS[value],
}));

export function CostForm({
  record,
  vehicles,
  initialVehicle,
}: RecordFormProps<CostItem>): ReactNode {
  const { generateId } = useServices();
  const { currency } = useSettings();
  const getCurrentMinute = useGetCurrentMinute();
  const getDeletion = useRecordDeletion();
  const saveCost = useSaveCost();

  const amountField = createAmountField(useRegion());
  const schema = recordSchema.extend({
    category: z.enum(COST_CATEGORIES),
    amount: createNumberSchema(amountField, {
      missingMessage: 'Enter what you paid.',
      originalValue: record?.amount,
    }),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      vehicleId: initialVehicle.id,
      date: record?.date ?? getCurrentMinute(),
      category: record?.category ?? 'service',
      amount: amountField.formatValue(record?.amount),
      notes: record?.notes ?? '',
    },
  });
  const { field: categoryField } = useController({ control: form.control, name: 'category' });

  return (
    <FormScreen
      title={record ? 'Edit cost' : 'New cost'}
      color="car"
      form={form}
      onSave={(draft) => saveCost({ ...draft, id: record?.id ?? generateId() })}
      deletion={record ? getDeletion({ kind: 'cost', ...record }) : undefined}
    >
      <FormProvider {...form}>
        <RecordFields vehicles={vehicles}>
          <RowGroup>
            <SelectRow
              label="Category"
              color="car"
              options={CATEGORY_OPTIONS}
              value={categoryField.value}
              onChange={categoryField.onChange}
            />
            <TextField
              control={form.control}
              name="amount"
              label="Amount"
              unit={currency}
              inputMode="decimal"
              autoFocus={!record}
            />
          </RowGroup>
        </RecordFields>
      </FormProvider>
    </FormScreen>
  );
}
