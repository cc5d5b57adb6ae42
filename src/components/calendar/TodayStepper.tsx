import type { ReactNode } from 'react';
import { Capsule } from '../Capsule';
import { PeriodStepper } from '../PeriodStepper';
import { TextButton } from '../TextButton';

type Props = { periodName: string; onStep: (step: -1 | 1) => void; onToday: () => void };

/** A capsule with "Today" between a previous and a next button. */
export function TodayStepper({ periodName, onStep, onToday }: Props): ReactNode {
  return (
    <Capsule>
      <PeriodStepper periodName={periodName} onStep={onStep}>
        <TextButton label="Today" onPress={onToday} />
      </PeriodStepper>
    </Capsule>
  );
}
