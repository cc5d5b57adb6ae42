import { CommonActions, useNavigation } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';
import type { RootNavigation } from '../../navigation/types';

type RecordEditors = {
  openTodoEditor: (todoId: string) => void;
  openCallEditor: (callId: string) => void;
};

/**
 * An editor links to the contact page, which links back to the record. These functions return to an
 * editor that is already in the stack, because a second one would leave it with stale values.
 */
export function useRecordEditors(): RecordEditors {
  const navigation = useNavigation<RootNavigation>();

  function openEditor(name: 'TodoEditor' | 'CallEditor', params: object): void {
    const { routes, index: currentIndex } = navigation.getState();
    const index = routes.findIndex((route) => route.name === name && shallow(route.params, params));
    if (index === -1) navigation.dispatch(CommonActions.navigate(name, params));
    else if (index < currentIndex) navigation.pop(currentIndex - index);
  }

  return {
    openTodoEditor: (todoId) => openEditor('TodoEditor', { todoId }),
    openCallEditor: (callId) => openEditor('CallEditor', { callId }),
  };
}
