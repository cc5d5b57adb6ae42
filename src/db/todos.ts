// SCAFFOLD
import type { Todo } from '../lib/todos/types';
import type { Orm } from './database';

export async function insertTodos(_orm: Orm, _todos: Todo[]): Promise<void> {}
