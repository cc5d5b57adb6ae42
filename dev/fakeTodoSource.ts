import type { TodoSource } from '../src/services/todos';
import { createFakePermission, type FakePermission } from './fakePermission';
import { createFakeReminders, type RemindersScenario } from './fakeReminders';
import type { FakeContext } from './scenario';

export type TodoScenario = RemindersScenario & {
  /** `database` (the default) serves `todos`, as on Android; `reminders` serves `reminders`, as on iOS. */
  todoSourceKind?: TodoSource['kind'];
};

export function createFakeTodoSource({
  scenario,
}: Pick<FakeContext, 'scenario'>): TodoSource & { permission: FakePermission } {
  const permission = createFakePermission('reminders', scenario);
  return scenario.todoSourceKind === 'reminders'
    ? { kind: 'reminders', permission, reminders: createFakeReminders(scenario, permission) }
    : { kind: 'database', permission };
}
