import { useRef, useState } from 'react';
import type { ImportChoices } from '../../db/importRecords';
import { type ImportFile, useSaveImport } from '../../hooks/csvImport';
import { useShowError } from '../../hooks/dialogs';
import { parseFile } from '../../lib/import/parseFile';
import type { VehiclePlan } from '../../lib/import/plan';
import { ImportRefusal, type RefusalReason } from '../../lib/import/problems';
import { useServices } from '../../services/services';

type ImportStep =
  | { name: 'intro' | 'reading' | 'saving' }
  | { name: 'refused'; reason: RefusalReason }
  | { name: 'preview'; file: ImportFile }
  | { name: 'done'; plans: VehiclePlan[]; vehicleIds: string[] };

type ImportFlow = {
  step: ImportStep;
  /** The progress of reading or saving, from 0 to 100. */
  percentage: number;
  choices: ImportChoices;
  setChoices: (choices: ImportChoices) => void;
  chooseFile: () => Promise<void>;
  savePlans: (plans: VehiclePlan[]) => Promise<void>;
};

/** The steps from picking a file to the saved import. A failed save returns to the preview. */
export function useImportFlow(openedVehicleId: string | undefined): ImportFlow {
  const { files, generateId, haptics } = useServices();
  const showError = useShowError();
  const initialChoices: ImportChoices = { answers: {}, openedVehicleId };
  const [step, setStep] = useState<ImportStep>({ name: 'intro' });
  const [choices, setChoices] = useState(initialChoices);
  const [percentage, setPercentage] = useState(0);
  const isChoosingRef = useRef(false);
  const reportProgress = (fraction: number): void => setPercentage(Math.floor(fraction * 100));
  const saveImport = useSaveImport(reportProgress);

  async function chooseFile(): Promise<void> {
    // The system picker rejects a second request, such as that of a double tap.
    if (isChoosingRef.current) return;
    isChoosingRef.current = true;
    try {
      const pickedFile = await files.pickFile();
      if (!pickedFile) return;
      setPercentage(0);
      setChoices(initialChoices);
      setStep({ name: 'reading' });
      const parsedFile = await parseFile(pickedFile, reportProgress);
      setStep({
        name: 'preview',
        file: { ...parsedFile, id: generateId(), name: pickedFile.name },
      });
    } catch (error) {
      const reason = error instanceof ImportRefusal ? error.reason : undefined;
      setStep({ name: 'refused', reason: reason ?? { code: 'unreadable' } });
    } finally {
      isChoosingRef.current = false;
    }
  }

  async function savePlans(plans: VehiclePlan[]): Promise<void> {
    const previewStep = step;
    setPercentage(0);
    setStep({ name: 'saving' });
    try {
      setStep({ name: 'done', plans, vehicleIds: await saveImport(plans) });
      haptics.playFeedback('success');
    } catch {
      setStep(previewStep);
      showError(
        'Couldn’t import the file',
        'Nothing was added. Check that your phone has free storage, then try again.',
      );
    }
  }

  return { step, percentage, choices, setChoices, chooseFile, savePlans };
}
