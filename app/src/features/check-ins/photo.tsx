import { checkInRoutes } from '@tam/core/check-ins/contract';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useRead } from '../../sync/use-read';
import { dataUri } from '../../ui/data-uri';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, useColors } from '../../ui/theme';

interface Props {
  /** Null where there is no photo any more. */
  checkInId: string | null;
  label: string;
  /** The photo itself rather than its thumbnail. */
  full?: boolean;
}

/** Fetched with the reviewer's token and held in memory only, so no image cache on the device keeps a face. */
export function Photo({ checkInId, label, full }: Props): ReactNode {
  const route = full ? checkInRoutes.getCheckInPhoto : checkInRoutes.getCheckInThumbnail;
  const { data, error } = useRead(route, { id: checkInId ?? '' }, { enabled: checkInId !== null });
  const uri = useMemo(() => data && dataUri(data), [data]);
  const backgroundColor = useColors().mutedWash;
  return (
    <Stack
      gap="xs"
      align="center"
      justify="center"
      style={{ width: '100%', aspectRatio: 3 / 4, borderRadius: RADIUS, overflow: 'hidden', backgroundColor }}
    >
      {uri ? (
        <Image
          accessibilityLabel={label}
          source={{ uri }}
          resizeMode={full ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        (!checkInId || error) && (
          <>
            <Icon glyph={ImageOff} />
            <Text variant="tag" tone="muted" center>
              {!checkInId || error?.status === 404 ? 'No photo' : 'Not loaded'}
            </Text>
          </>
        )
      )}
    </Stack>
  );
}
