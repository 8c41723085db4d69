import { StackActions, useNavigation } from '@react-navigation/native';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { Empty } from '../ui/empty';
import { Screen } from '../ui/screen';

export function NotFoundScreen(): ReactNode {
  const navigation = useNavigation();
  const goToToday = (): void => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
  return (
    <Screen title="Not found">
      <Empty
        icon={Signpost}
        title="Nothing is at this address"
        text="The link may be cut short or mistyped."
        action={{ label: 'Go to Today', onPress: goToToday }}
      />
    </Screen>
  );
}
