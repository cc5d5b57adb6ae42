import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { EmptyState } from '../../../components/states/EmptyState';
import type { Answers, Question } from '../../../lib/import/questions';
import { spacing } from '../../../theme';
import { describeAmbiguity } from '../messages';
import { QUESTION_TEXTS } from './questionTexts';

type Props = { question: Question; onAnswer: (answer: Answers) => void };

/** Asks a question without whose answer no preview can be calculated. */
export function QuestionState({ question, onAnswer }: Props): ReactNode {
  const { label, options } = QUESTION_TEXTS[question.topic];
  return (
    <EmptyState
      icon="help"
      color="car"
      title={`How are the ${label.toLowerCase()} written?`}
      message={describeAmbiguity(question)}
    >
      <View style={styles.options}>
        <RowGroup>
          {options.map((option) => (
            <ListRow
              key={option.value}
              aria-label={option.label}
              accessibilityHint={option.description}
              title={option.label}
              subtitle={option.description}
              trailing={<Icon name="chevron-forward" size={18} color="secondary" />}
              onPress={() => onAnswer({ [question.topic]: option.value })}
            />
          ))}
        </RowGroup>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  options: { width: '100%', maxWidth: 360, marginTop: spacing.sm },
});
