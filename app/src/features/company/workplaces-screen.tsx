import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { Button } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';

export default function WorkplacesScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { workplaces } = useMe();
  const add = { icon: Plus, label: 'Add a workplace', onPress: () => navigate('Workplace', { id: 'new' }) };
  return (
    <Screen title="Workplaces" footer={workplaces.length > 0 && <Button kind="primary" {...add} />}>
      {workplaces.length === 0 ? (
        <Empty
          icon={MapPin}
          title="No workplace yet"
          text="Nobody can clock in until there is one."
          action={add}
        />
      ) : (
        <Section note="A check-in is measured against the nearest workplace.">
          {workplaces.map(({ id, name, radiusM }) => (
            <Row
              key={id}
              icon={MapPin}
              title={name}
              detail={`Allowed within ${radiusM} m`}
              onPress={() => navigate('Workplace', { id })}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
