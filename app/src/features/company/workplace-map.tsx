import { accountRoutes } from '@tam/core/accounts/contract';
import { companyRoutes, MAX_ZOOM } from '@tam/core/company/contract';
import type { Point } from '@tam/core/check-ins/distance';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount, useMe } from '../../sync/context';
import { useRead } from '../../sync/use-read';
import { dataUri } from '../../ui/data-uri';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, TARGET, useColors, useWide } from '../../ui/theme';
import LeafletMap from './leaflet-map';

interface Props {
  point: Point | null;
  radiusM: number;
  onPick: (point: Point) => void;
}

export function WorkplaceMap(props: Props): ReactNode {
  const { api } = useAccount();
  const { workplaces } = useMe();
  const height = useWide() ? 340 : 220;
  const { fill, pressed } = useColors();
  const attribution = useRead(accountRoutes.getServerInfo, {}).data?.mapAttribution;
  const [hasTiles, setHasTiles] = useState<boolean>();
  const instruction = props.point
    ? 'Tap the map to move the point.'
    : 'Tap the map to move closer, then to set the point.';

  async function loadTile(z: number, x: number, y: number): Promise<string | null> {
    const tile = await api(companyRoutes.getTile, { z: `${z}`, x: `${x}`, y: `${y}` }).catch(() => null);
    setHasTiles((had) => had || tile !== null);
    return tile && dataUri(tile);
  }

  return (
    <Stack gap="xs">
      {/* With no tiles it still shows the circle to scale, once there is one. */}
      {(hasTiles !== false || props.point) && (
        <View style={{ height, borderRadius: RADIUS, overflow: 'hidden', backgroundColor: pressed }}>
          <LeafletMap
            {...props}
            near={workplaces[0] ?? null}
            color={fill}
            buttonSize={TARGET}
            maxZoom={MAX_ZOOM}
            loadTile={loadTile}
            dom={{ scrollEnabled: false, nestedScrollEnabled: true, style: { flex: 1 } }}
          />
        </View>
      )}
      <Text variant="small" tone="muted">
        {hasTiles === false
          ? 'The map is not loading. Your location and pasted coordinates work without it.'
          : `${instruction} ${attribution ?? ''}`}
      </Text>
    </Stack>
  );
}
