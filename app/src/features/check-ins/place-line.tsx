import { nearestWorkplace } from '@tam/core/check-ins/distance';
import { placeInWords } from '@tam/core/check-ins/words';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import type { PositionResult } from '../../ports/location';
import { useMe } from '../../sync/context';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';

const WITHOUT_POSITION = {
  searching: 'Finding your position…',
  denied: 'Your distance shows once you allow location.',
  unavailable: 'Your position cannot be found.',
};

export function PlaceLine({ position }: { position: PositionResult | 'searching' }): ReactNode {
  const { workplaces } = useMe();
  const nearest = typeof position === 'object' && nearestWorkplace(position, workplaces);
  return (
    <Inline>
      <Icon glyph={MapPin} size={16} />
      {typeof position === 'string' && <Text tone="muted">{WITHOUT_POSITION[position]}</Text>}
      {nearest && <Text>{placeInWords(nearest)}</Text>}
    </Inline>
  );
}
