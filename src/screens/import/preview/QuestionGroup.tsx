import type { ReactNode } from 'react';
import { SelectRow } from '../../../components/form/SelectRow';
import { RowGroup } from '../../../components/RowGroup';
import { type Answers, DEFAULT_ANSWERS, type Question } from '../../../lib/import/questions';
import { QUESTION_TEXTS } from './questionTexts';

type Props = { questions: Question[]; answers: Answers; onAnswer: (answer: Answers) => void };

export function QuestionGroup({ questions, answers, onAnswer }: Props): ReactNode {
  if (questions.length === 0) return null;
  return (
    <RowGroup label="Is this right?" footer="The file doesn’t say, so check before you import.">
      {questions.map(({ topic }) => (
        <SelectRow<string | undefined>
          key={topic}
          {...QUESTION_TEXTS[topic]}
          color="car"
          value={answers[topic] ?? DEFAULT_ANSWERS[topic]}
          onChange={(answer) => onAnswer({ [topic]: answer })}
        />
      ))}
    </RowGroup>
  );
}
