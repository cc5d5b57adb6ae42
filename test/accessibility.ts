import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** A `Pressable` passes `onClick` to its host view. */
const HANDLER_PROPS = ['onClick', 'onPress', 'onAccessibilityAction'];
const NATIVE_CONTROL_ROLES = { TextInput: 'textbox', RCTSwitch: 'switch' };

function isControl({ type, props }: ReactTestInstance) {
  if (typeof type !== 'string' || props.accessible === false) return false;
  return type in NATIVE_CONTROL_ROLES || HANDLER_PROPS.some((name) => props[name]);
}

function getRole({ type, props }: ReactTestInstance) {
  return props.role ?? props.accessibilityRole ?? NATIVE_CONTROL_ROLES[type];
}

function getAccessibleName(node: ReactTestInstance | string): string {
  if (typeof node === 'string') return node;
  const { props, children } = node;
  if (props['aria-hidden']) return '';
  return (
    props['aria-label'] ?? props.accessibilityLabel ?? children.map(getAccessibleName).join('')
  );
}

/** VoiceOver cannot focus an element inside an accessible view. */
function hasAccessibleAncestor({ parent }: ReactTestInstance): boolean {
  if (!parent) return false;
  return (parent.type === 'View' && parent.props.accessible) || hasAccessibleAncestor(parent);
}

/** Returns the controls on the screen as a screen reader receives them. */
export function listControls() {
  return screen.UNSAFE_root.findAll(isControl)
    .filter((element) => !isHiddenFromAccessibility(element))
    .map((element) => ({
      role: getRole(element),
      name: getAccessibleName(element).trim(),
      isFocusable: !hasAccessibleAncestor(element),
    }));
}
