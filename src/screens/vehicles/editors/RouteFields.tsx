import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { TextField } from '../../../components/form/TextField';
import { RowGroup } from '../../../components/RowGroup';
import { useDrivenRoutes } from '../../../hooks/vehicles/trips';
import { suggestNames } from '../../../lib/vehicles/suggestions';
import { SuggestionChips } from './SuggestionChips';
import type { TripValues } from './tripSchema';

type PlaceName = 'fromPlace' | 'toPlace';

/** A trip's two places. A suggestion fills the one being edited, or else the next one needed. */
export function RouteFields(): ReactNode {
  const { control, setValue } = useFormContext<TripValues>();
  const [fromPlace, toPlace] = useWatch({ control, name: ['fromPlace', 'toPlace'] });
  const { data: routes = [] } = useDrivenRoutes();
  const [focusedName, setFocusedName] = useState<PlaceName | null>(null);

  const targetName = focusedName ?? (fromPlace === '' ? 'fromPlace' : 'toPlace');
  const recentPlaces = routes.flatMap((route) => [route.toPlace, route.fromPlace]);
  const suggestions =
    targetName === 'fromPlace'
      ? suggestNames(recentPlaces, fromPlace, toPlace)
      : suggestNames(recentPlaces, toPlace, fromPlace);

  function selectPlace(place: string): void {
    setValue(targetName, place, { shouldDirty: true, shouldValidate: true });
    setFocusedName(null);
  }

  return (
    <>
      <RowGroup label="Route">
        <TextField
          control={control}
          name="fromPlace"
          label="From"
          placeholder="Starting point"
          autoCapitalize="words"
          onFocus={() => setFocusedName('fromPlace')}
        />
        <TextField
          control={control}
          name="toPlace"
          label="To"
          placeholder="Destination"
          autoCapitalize="words"
          onFocus={() => setFocusedName('toPlace')}
        />
      </RowGroup>
      <SuggestionChips names={suggestions} onSelect={selectPlace} />
    </>
  );
}
