import {type ReactElement, useId} from 'react';
import {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {darkColors, dataColors, lightColors} from '../../theme';

/** Both lights are drawn from the side, with the lens at this point. */
export const LENS = {x: 138, y: 84};
const FIN_POSITIONS_X = [100, 106, 112];

function MetalGradient({id}: {id: string}): ReactElement {
  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={lightColors.textMuted} />
        <Stop offset="0.16" stopColor={dataColors.grey} />
        <Stop offset="0.45" stopColor={darkColors.border} />
        <Stop offset="1" stopColor={darkColors.surface} />
      </LinearGradient>
    </Defs>
  );
}

export function FrontLightBody({isLit}: {isLit: boolean}): ReactElement {
  const id = useId();
  return (
    <G>
      <MetalGradient id={id} />
      <Path
        d="M60 134 L-10 158"
        stroke={darkColors.surfaceMuted}
        strokeWidth={24}
        strokeLinecap="round"
      />
      <Rect
        x={56}
        y={102}
        width={36}
        height={14}
        rx={4}
        fill={darkColors.border}
      />
      <Circle
        cx={74}
        cy={130}
        r={18}
        fill={darkColors.surface}
        stroke={darkColors.border}
        strokeWidth={6}
      />
      <Circle cx={74} cy={130} r={8} fill={darkColors.header} />
      <Rect
        x={56}
        y={57}
        width={24}
        height={10}
        rx={4}
        fill={isLit ? dataColors.green : darkColors.border}
      />
      <Rect
        x={26}
        y={62}
        width={102}
        height={44}
        rx={14}
        fill={`url(#${id})`}
      />
      {FIN_POSITIONS_X.map(x => (
        <Rect
          key={x}
          x={x}
          y={70}
          width={2.5}
          height={29}
          rx={1.25}
          fill={darkColors.header}
          opacity={0.7}
        />
      ))}
      <Rect
        x={40}
        y={88}
        width={26}
        height={3}
        rx={1.5}
        fill={darkColors.primary}
      />
      <Path d="M120 61 L138 57 V111 L120 107 Z" fill={`url(#${id})`} />
      <Ellipse
        cx={LENS.x}
        cy={LENS.y}
        rx={8}
        ry={27}
        fill={darkColors.surface}
        stroke={dataColors.grey}
        strokeWidth={1.5}
      />
    </G>
  );
}

export function RearLightBody({isLit}: {isLit: boolean}): ReactElement {
  const id = useId();
  return (
    <G>
      <MetalGradient id={id} />
      <Path
        d="M66 26 L36 190"
        stroke={darkColors.surfaceMuted}
        strokeWidth={22}
      />
      <Path d="M60 28 L30 190" stroke={darkColors.border} strokeWidth={3} />
      <Path
        d="M-10 12 C30 14 70 -2 122 4 C132 6 130 18 118 22 C84 34 40 32 -10 26 Z"
        fill={darkColors.border}
      />
      <Path
        d="M44 72 H92 V96 H39 Z"
        fill={darkColors.surface}
        stroke={darkColors.border}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Rect
        x={98}
        y={54}
        width={20}
        height={10}
        rx={4}
        fill={isLit ? dataColors.green : darkColors.border}
      />
      <Rect x={84} y={59} width={54} height={50} rx={12} fill={`url(#${id})`} />
      <Rect
        x={104}
        y={83}
        width={22}
        height={6}
        rx={3}
        fill={dataColors.red}
        opacity={isLit ? 1 : 0.35}
      />
      <Ellipse
        cx={LENS.x}
        cy={LENS.y}
        rx={8}
        ry={24}
        fill={darkColors.errorMuted}
        stroke={dataColors.grey}
        strokeWidth={1.5}
      />
    </G>
  );
}
