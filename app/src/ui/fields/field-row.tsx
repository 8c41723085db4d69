import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Inline } from '../layout';
import { space } from '../theme';

const MIN_FIELD_WIDTH = 130;

/** Lays out fields in equal columns, which wrap when the font scale leaves them too narrow. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <Inline wrap align="flex-start" style={{ rowGap: space.md }}>
      {Children.map(children, (field) => field && <View style={columnStyle}>{field}</View>)}
    </Inline>
  );
}
