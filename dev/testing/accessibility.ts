import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

const INPUT_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

function getText(node: TestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function isControl({ type, props }: TestInstance): boolean {
  const isPressable = 'onClick' in props || 'onPress' in props;
  return props.accessible !== false && (isPressable || INPUT_TYPES.includes(type));
}

function hasRoleAndLabel(control: TestInstance): boolean {
  const { type, props } = control;
  const hasRole = type === 'TextInput' || Boolean(props.role ?? props.accessibilityRole);
  const label: unknown = props['aria-label'] ?? props.accessibilityLabel ?? getText(control).trim();
  return hasRole && Boolean(label);
}

/** Describes each control on screen that lacks an accessibility role or label. */
export function findInaccessibleControls(): string[] {
  return screen.container
    .queryAll(node => isControl(node) && !hasRoleAndLabel(node) && !isHiddenFromAccessibility(node))
    .map(node => `<${node.type} testID="${String(node.props.testID ?? '')}">${getText(node)}`);
}
