import { forEachInBatches } from './batches';
import { findDateOrder } from './dates';
import { findDecimalSeparator } from './numbers';
import { ImportRefusal } from './problems';
import {
  type Answers,
  DEFAULT_ANSWERS,
  type Notation,
  type Question,
  type ResolveQuestion,
} from './questions';
import { createTableRow, type ParsedFile } from './tables';

const NUMBER_COLUMN_KEYS = ['odometer', 'quantity', 'amount', 'unitPrice', 'odoStart', 'odoEnd'];

type QuestionResolver = {
  /** Throws an `ImportRefusal` for a question that has neither an answer nor a default. */
  resolveQuestion: ResolveQuestion;
  /** Returns the first question on each topic that the file did not settle. */
  listQuestions: () => Question[];
};

function getUnanimousValue<Value>(values: Set<Value | undefined>): Value | undefined {
  const definedValues = [...values].filter((value) => value !== undefined);
  return definedValues.length === 1 ? definedValues[0] : undefined;
}

/** Returns the notation on which all unambiguous cells of `file` agree. */
async function inferNotation(file: ParsedFile): Promise<Answers> {
  const dateOrders = new Set<Answers['dateOrder']>();
  const separators = new Set<Answers['decimalSeparator']>();
  // The regions with a decimal comma delimit with a semicolon.
  if (file.delimiter === ',') separators.add('.');
  for (const table of file.tables) {
    await forEachInBatches(table.rows, (csvRow) => {
      const row = createTableRow(file, table, csvRow);
      dateOrders.add(findDateOrder(row.getText('date')));
      for (const key of NUMBER_COLUMN_KEYS) separators.add(findDecimalSeparator(row.getText(key)));
    });
  }
  return {
    dateOrder: getUnanimousValue(dateOrders),
    decimalSeparator: getUnanimousValue(separators),
  };
}

/** Resolves a question from the rest of `file`, then from `answers`, then from the defaults. */
export async function createQuestionResolver(
  file: ParsedFile,
  answers: Answers,
): Promise<QuestionResolver> {
  const inferredNotation = await inferNotation(file);
  const questionsByTopic = new Map<keyof Notation, Question>();
  return {
    listQuestions: () => [...questionsByTopic.values()],
    resolveQuestion: (question) => {
      const { topic } = question;
      const inferredValue = inferredNotation[topic];
      if (inferredValue) return inferredValue;
      if (!questionsByTopic.has(topic)) questionsByTopic.set(topic, question);
      const answer = answers[topic] ?? DEFAULT_ANSWERS[topic];
      if (!answer) throw new ImportRefusal({ code: 'openQuestion', question });
      return answer;
    },
  };
}
