import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { themes } from '@/constants/theme';

const { night, hero, heroRaised, accent, action, heading: white, surface } = themes.dark;

/** Left edge, width and height of each building. */
const BUILDINGS = [
  [6, 44, 84],
  [56, 52, 128],
  [114, 40, 104],
  [160, 58, 150],
  [224, 44, 112],
  [274, 40, 136],
  [320, 34, 76],
] as const;
const KERB = 196;

/** A van with its ramp down, at a stop where a rider in a wheelchair waits. */
export function WelcomeDrawing(): ReactElement {
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 360 224" preserveAspectRatio="xMidYMax meet">
        <Path d="M40 14a14 14 0 1 0 17 19 12 12 0 0 1-17-19z" fill={accent} />
        {[
          [100, 30],
          [140, 12],
          [246, 26],
          [318, 16],
          [342, 70],
          [16, 72],
        ].map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={1.4} fill={action} />
        ))}
        {BUILDINGS.map(([x, width, height], index) => (
          <G key={x}>
            <Rect
              x={x}
              y={KERB - height}
              width={width}
              height={height}
              rx={6}
              fill={index % 2 ? hero : surface}
            />
            {[14, 30, 46].map((drop) => (
              <Path
                key={drop}
                d={`M${x + 9} ${KERB - height + drop}h${width - 16}`}
                stroke={(index + drop) % 5 === 0 ? action : heroRaised}
                strokeWidth={6}
                strokeDasharray="6 6"
              />
            ))}
          </G>
        ))}
        <Rect y={KERB} width={360} height={4} rx={2} fill={heroRaised} />
        <Path
          d="M12 216h340"
          stroke={hero}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="22 18"
        />

        <Path d="M26 196v-76" stroke={white} strokeWidth={3} />
        <Circle cx={26} cy={112} r={13} fill={night} stroke={accent} strokeWidth={5} />
        <Circle cx={26} cy={112} r={4.5} fill={action} />

        <G fill="none" strokeWidth={5} strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={68} cy={180} r={14} stroke={action} strokeWidth={4} />
          <Path d="M68 151v21h17l7 17h5M68 158l14 4" stroke={white} />
          <Path d="M110 194l42-15" stroke={accent} />
        </G>
        <Circle cx={69} cy={139} r={6.5} fill={white} />

        <Path
          d="M162 104h128q11 0 17 9l17 28 14 6q8 3 8 12v15q0 9-9 9H159q-9 0-9-9v-58q0-12 12-12z"
          fill={white}
        />
        <Rect x={150} y={153} width={196} height={9} fill={themes.light.action} />
        {[161, 202, 243].map((x) => (
          <Rect key={x} x={x} y={115} width={35} height={28} rx={5} fill={hero} />
        ))}
        <Path d="M288 115h4q4 0 6 3l13 21q2 4-3 4h-20q-4 0-4-4v-20q0-4 4-4z" fill={hero} />
        <Rect x={335} y={152} width={11} height={11} rx={3} fill={accent} />
        {[192, 304].map((x) => (
          <G key={x}>
            <Circle cx={x} cy={181} r={16} fill={night} />
            <Circle cx={x} cy={181} r={10} fill={white} stroke={heroRaised} strokeWidth={9} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
