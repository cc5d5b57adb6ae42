import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { QueryContent } from '../../../components/states/QueryContent';
import type { ImportChoices, ImportPreview } from '../../../db/importRecords';
import { type ImportFile, useImportPreview } from '../../../hooks/csvImport';
import { useFormatters } from '../../../hooks/locale';
import { countNewRecords, type VehiclePlan } from '../../../lib/import/plan';
import { ImportRefusal } from '../../../lib/import/problems';
import type { Answers } from '../../../lib/import/questions';
import { ActionLayout } from '../ActionLayout';
import { describeAdjustment, describeSkip } from '../messages';
import { RefusalState } from '../RefusalState';
import { LineMessages } from './LineMessages';
import { PreviewNotices } from './PreviewNotices';
import { QuestionGroup } from './QuestionGroup';
import { QuestionState } from './QuestionState';
import { SourceCard } from './SourceCard';
import { VehiclePlanGroup } from './VehiclePlanGroup';

type Props = {
  file: ImportFile;
  choices: ImportChoices;
  onChangeChoices: (choices: ImportChoices) => void;
  onChooseFile: () => void;
  onImport: (plans: VehiclePlan[]) => void;
};

export function FilePreview({
  file,
  choices,
  onChangeChoices,
  onChooseFile,
  onImport,
}: Props): ReactNode {
  const previewQuery = useImportPreview(file, choices);
  const { formatCount } = useFormatters();

  function addAnswer(answer: Answers): void {
    onChangeChoices({ ...choices, answers: { ...choices.answers, ...answer } });
  }

  function chooseTarget({ source }: VehiclePlan, targetId: string | null): void {
    const chosenTargetIds = { ...choices.chosenTargetIds, [source.vehicle.id]: targetId };
    onChangeChoices({ ...choices, chosenTargetIds });
  }

  function renderPreview({
    plans,
    currency,
    questions,
    skips,
    adjustments,
  }: ImportPreview): ReactNode {
    const newRecordCount = countNewRecords(plans);
    const chooseAction = { label: 'Choose another file', onPress: onChooseFile };
    const importAction = {
      label: `Import ${formatCount(newRecordCount, 'record')}`,
      isBusy: previewQuery.isFetching,
      onPress: () => onImport(plans),
    };
    return (
      <ActionLayout action={newRecordCount > 0 ? importAction : chooseAction}>
        <SourceCard file={file} />
        <PreviewNotices plans={plans} currency={currency} skips={skips} adjustments={adjustments} />
        <QuestionGroup questions={questions} answers={choices.answers} onAnswer={addAnswer} />
        {plans.map((plan) => (
          <VehiclePlanGroup
            key={plan.source.vehicle.id}
            plan={plan}
            onChooseTarget={(targetId) => chooseTarget(plan, targetId)}
          />
        ))}
        <LineMessages label="Skipped" items={skips} describeItem={describeSkip} />
        <LineMessages
          label="Imported differently"
          items={adjustments}
          describeItem={describeAdjustment}
        />
        {newRecordCount > 0 && <Button {...chooseAction} variant="plain" color="car" />}
      </ActionLayout>
    );
  }

  if (previewQuery.error instanceof ImportRefusal) {
    const { reason } = previewQuery.error;
    return reason.code === 'openQuestion' ? (
      <QuestionState question={reason.question} onAnswer={addAnswer} />
    ) : (
      <RefusalState reason={reason} onChooseFile={onChooseFile} />
    );
  }
  return (
    <QueryContent query={previewQuery} errorTitle="Couldn’t prepare the import">
      {renderPreview}
    </QueryContent>
  );
}
