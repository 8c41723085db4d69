import type { Camera, ViewfinderProps } from '@tam/app/src/ports/camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { create } from 'zustand';

async function jpegOf(drawing: Svg): Promise<string> {
  const png = await new Promise<string>((resolve) => drawing.toDataURL(resolve));
  const image = await ImageManipulator.manipulate(`data:image/png;base64,${png}`).renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true })).base64 ?? '';
}

/** `pose` is from 0 to 1. The same pose gives the same photo. */
function Portrait({ onChange, pose }: ViewfinderProps & { pose: number }): ReactNode {
  const drawing = useRef<Svg>(null);
  useEffect(() => {
    const drawn = drawing.current;
    if (drawn) onChange({ takePhoto: () => jpegOf(drawn) });
  }, [onChange]);

  const x = 140 + 20 * pose;
  return (
    <Svg ref={drawing} width="100%" height="100%" viewBox="0 0 300 400" style={StyleSheet.absoluteFill}>
      <Rect
        x={-2000}
        y={-2000}
        width={4000}
        height={4000}
        fill={`hsl(${Math.round(360 * pose)}, 25%, 70%)`}
      />
      <Ellipse cx={150} cy={420} rx={130} ry={160} fill="#33404d" />
      <Circle cx={x} cy={175} r={80} fill="#d9a886" />
      <Circle cx={x - 28} cy={165} r={7} fill="#33261f" />
      <Circle cx={x + 28} cy={165} r={7} fill="#33261f" />
      <Path d={`M${x - 28} 205 q28 24 56 0`} fill="none" stroke="#33261f" strokeWidth={5} />
    </Svg>
  );
}

function FreshPortrait(props: ViewfinderProps): ReactNode {
  const [pose] = useState(Math.random);
  return <Portrait {...props} pose={pose} />;
}

function Denied({ onChange }: ViewfinderProps): ReactNode {
  useEffect(() => onChange('denied'), [onChange]);
  return null;
}

export const LENSES = {
  Drawn: FreshPortrait,
  'Same photo': (props: ViewfinderProps): ReactNode => <Portrait {...props} pose={0.5} />,
  Denied,
  Real: null,
};

export const useLens = create<keyof typeof LENSES>(() => 'Drawn');

/** Shows the lens that the dev panel has chosen, for a machine that has no camera. */
export const simulatedCamera = (real: Camera): Camera => ({
  Viewfinder(props) {
    const Lens = LENSES[useLens()] ?? real.Viewfinder;
    return <Lens {...props} />;
  },
});
