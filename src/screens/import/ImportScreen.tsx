import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { ImportIntro } from './ImportIntro';
import { ImportResult } from './ImportResult';
import { FilePreview } from './preview/FilePreview';
import { ProgressState } from './ProgressState';
import { RefusalState } from './RefusalState';
import { useImportFlow } from './useImportFlow';

export function ImportScreen({ route }: RootScreenProps<'Import'>): ReactNode {
  const { step, percentage, choices, setChoices, chooseFile, savePlans } = useImportFlow(
    route.params.vehicleId,
  );

  function renderStep(): ReactNode {
    switch (step.name) {
      case 'intro':
        return <ImportIntro onChooseFile={chooseFile} />;
      case 'reading':
      case 'saving':
        return <ProgressState activity={step.name} percentage={percentage} />;
      case 'refused':
        return <RefusalState reason={step.reason} onChooseFile={chooseFile} />;
      case 'preview':
        return (
          <FilePreview
            file={step.file}
            choices={choices}
            onChangeChoices={setChoices}
            onChooseFile={chooseFile}
            onImport={savePlans}
          />
        );
      case 'done':
        return (
          <ImportResult plans={step.plans} vehicleIds={step.vehicleIds} onChooseFile={chooseFile} />
        );
    }
  }

  return <Screen>{renderStep()}</Screen>;
}
