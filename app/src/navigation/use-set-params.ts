import { CommonActions, useNavigation } from '@react-navigation/native';

/** Changes the query of the screen in view, so that a filter outlasts a reload and travels with a link. */
export function useSetParams(): (changes: Partial<Record<string, string>>) => void {
  const navigation = useNavigation();
  return (changes) => navigation.dispatch(CommonActions.setParams(changes));
}
