import type { TodoService, TodoSource } from '../services/todos';
import type { Database } from './database';
import { createReminderTodoService } from './reminderTodoService';
import { deleteTodo, insertTodos, listTodos, updateTodo } from './todos';

function createDatabaseTodoService(database: Database, generateId: () => string): TodoService {
  return {
    listTodos: () => listTodos(database.orm),
    createTodo: async (fields) => {
      const todo = { ...fields, id: generateId() };
      await insertTodos(database.orm, [todo]);
      return todo;
    },
    updateTodo: (id, changes) =>
      database.runTransaction((transaction) => updateTodo(transaction, id, changes)),
    deleteTodo: (id) => deleteTodo(database.orm, id),
  };
}

export function createTodoService(
  source: TodoSource,
  database: Database,
  generateId: () => string,
): TodoService {
  return source.kind === 'reminders'
    ? createReminderTodoService(source.reminders, database.orm)
    : createDatabaseTodoService(database, generateId);
}
