import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';
import { useColors } from '../../ui/theme';

/** Shows where the face goes, so that a reviewer can tell who it is from a thumbnail. */
export function FaceGuide(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Ellipse
          cx={50}
          cy={48}
          rx={30}
          ry={39}
          fill="none"
          stroke={useColors().onBand}
          strokeWidth={0.7}
          opacity={0.8}
        />
      </Svg>
    </View>
  );
}
