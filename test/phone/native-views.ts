import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const BROWSER_ONLY_VALUE = /^(fixed|sticky|grid|block|inline.*|.*\d(px|r?em|vh|vw)|calc\(.*|NaN|-?Infinity)$/;

function flattenVisibleViews(view) {
  if (!view?.props || view.props['aria-hidden']) return [];
  return [view, ...(view.children ?? []).flatMap(flattenVisibleViews)];
}

/** Returns the host views that are not `aria-hidden`. With every tab mounted, a query by role is much slower. */
export const getVisibleViews = () => [screen.toJSON()].flat().flatMap(flattenVisibleViews);

export const getOwnText = ({ children }) =>
  (children ?? []).filter((child) => typeof child === 'string').join('');

function findViewViolations(view): string[] {
  const { type, props } = view;
  const violations = Object.entries(StyleSheet.flatten(props.style) ?? {})
    .filter(([name, value]) => name !== 'boxShadow' && BROWSER_ONLY_VALUE.test(String(value)))
    .map(([name, value]) => `${type} has the browser-only style ${name}: ${value}`);
  if (/^[a-z]/.test(type)) violations.push(`<${type}> is a DOM element`);
  if (type !== 'Text' && getOwnText(view))
    violations.push(`"${getOwnText(view)}" is rendered outside a Text`);
  return violations;
}

/** Lists the elements, styles and strings in `views` that react-native-web accepts and a phone rejects. */
export const findNativeViolations = (views = getVisibleViews()) => views.flatMap(findViewViolations);
