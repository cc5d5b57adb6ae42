export { useOpenTodoIds } from './openTodoIds';
export { useIsTodoAccessGranted, useTodoPermission } from './todoAccess';
export { useDefaultTodoCalendar, useTodoCalendars } from './todoCalendars';
export { useCreateTodo, useDeleteTodo, useSetTodoCompleted, useUpdateTodo } from './todoMutations';
export { useTodos, useTodosDueOn } from './todoQueries';
