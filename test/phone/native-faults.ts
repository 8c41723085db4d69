import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const BROWSER_VALUE = /^(fixed|sticky|grid|block|inline.*|.*\d(px|r?em|vh|vw)|calc\(.*|NaN|-?Infinity)$/;

function faultsIn({ type, props, children }): string[] {
  const faults = /^[a-z]/.test(type) ? [`<${type}> exists only in a browser`] : [];
  for (const [name, value] of Object.entries(StyleSheet.flatten(props.style) ?? {})) {
    if (BROWSER_VALUE.test(String(value))) faults.push(`${type} has the style ${name}: ${value}`);
  }
  for (const child of children ?? []) {
    if (typeof child !== 'string') faults.push(...faultsIn(child));
    else if (type !== 'Text') faults.push(`"${child}" stands outside a Text`);
  }
  return faults;
}

/** What is now drawn that a browser tolerates and a phone does not. */
export const nativeFaults = () => [screen.toJSON()].flat().flatMap(faultsIn);
