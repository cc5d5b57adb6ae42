import { createTaskQueue } from '../../../lib/taskQueue';

/**
 * Serializes all use of expo-calendar: Android shares a date formatter that is not thread-safe, and
 * iOS invalidates every native object when a permission changes. A task must convert native objects
 * to plain data before it resolves, and must not enqueue another task.
 */
export const enqueueCalendarTask = createTaskQueue();
