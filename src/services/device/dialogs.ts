import { ActionSheetIOS, Alert, type AlertButton, Platform } from 'react-native';
import type { DialogRequest, Dialogs } from '../system';

function showActionSheet<Value>(request: DialogRequest<Value>): Promise<Value | null> {
  const { title, message, actions, cancelLabel } = request;
  return new Promise((resolve) => {
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        message,
        options: [...actions.map((action) => action.label), cancelLabel],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap((action, index) =>
          action.isDestructive ? [index] : [],
        ),
      },
      (index) => resolve(actions[index]?.value ?? null),
    );
  });
}

function showAlert<Value>(request: DialogRequest<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const actionButtons = request.actions.map((action): AlertButton => ({
      text: action.label,
      style: action.isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(action.value),
    }));
    Alert.alert(
      request.title,
      request.message,
      [
        { text: request.cancelLabel, style: 'cancel', onPress: () => resolve(null) },
        ...actionButtons,
      ],
      { cancelable: true, onDismiss: () => resolve(null) },
    );
  });
}

export const deviceDialogs: Dialogs = {
  showDialog: (request) =>
    Platform.OS === 'ios' && request.actions.length > 1
      ? showActionSheet(request)
      : showAlert(request),
};
