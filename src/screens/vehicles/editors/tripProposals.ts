import { useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useDrivenRoutes, useTripStart } from '../../../hooks/vehicles/trips';
import { findDrivenRoute, proposeOrigin } from '../../../lib/vehicles/suggestions';
import { getTripDistance, type TripDraft } from '../../../lib/vehicles/trips';
import type { Vehicle } from '../../../lib/vehicles/types';
import { useOdometerField } from './fields';
import type { TripValues } from './tripSchema';

type TripFormReturn = UseFormReturn<TripValues, unknown, TripDraft>;
type ProposedName = 'fromPlace' | 'odoStart' | 'odoEnd' | 'purpose';

/**
 * Fills the origin and the start from the vehicle's history, and the end and the purpose from an
 * earlier trip on the same route. It never replaces one of `givenValues` or a user's entry.
 */
export function useTripProposals(
  form: TripFormReturn,
  vehicle: Vehicle,
  givenValues: Partial<TripDraft>,
): void {
  const odometerField = useOdometerField();
  const [date, fromPlace, toPlace, odoStartText] = useWatch({
    control: form.control,
    name: ['date', 'fromPlace', 'toPlace', 'odoStart'],
  });
  const { data: start } = useTripStart(vehicle, date);
  const { data: routes = [] } = useDrivenRoutes();

  const route = findDrivenRoute(routes, fromPlace, toPlace);
  const odoStart = odometerField.parseText(odoStartText);
  const odoEnd =
    route && typeof odoStart === 'number' ? odoStart + getTripDistance(route) : undefined;

  const target = { form, givenValues };
  useProposal(
    target,
    'fromPlace',
    start && proposeOrigin(routes, start.fromPlace, givenValues.toPlace ?? ''),
  );
  // A reading of 0 means that none has been entered yet.
  useProposal(target, 'odoStart', start && odometerField.formatValue(start.odoStart || undefined));
  useProposal(target, 'odoEnd', odometerField.formatValue(odoEnd));
  useProposal(target, 'purpose', route?.purpose ?? 'private');
}

/** A proposal becomes the field's default value, so it does not count as an unsaved change. */
function useProposal(
  { form, givenValues }: { form: TripFormReturn; givenValues: Partial<TripDraft> },
  name: ProposedName,
  proposedValue: string | undefined,
): void {
  const { getFieldState, resetField } = form;
  const isGiven = givenValues[name] !== undefined;
  useEffect(() => {
    if (proposedValue === undefined || isGiven || getFieldState(name).isDirty) return;
    resetField(name, { defaultValue: proposedValue });
  }, [name, proposedValue, isGiven, getFieldState, resetField]);
}
