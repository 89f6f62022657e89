// The shapes that all illustrations are drawn from. `color` is a key of the theme's colors.
import {Circle, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../hooks/useTheme';

export function Panel({x, y, width, height}) {
  const {colors} = useTheme();
  return (
    <Rect x={x} y={y} width={width} height={height} rx={10} fill={colors.surface} stroke={colors.track} />
  );
}

export function Bar({x, y, width, height = 7, color = 'track'}) {
  const {colors} = useTheme();
  return <Rect x={x} y={y} width={width} height={height} rx={Math.min(height / 2, 5)} fill={colors[color]} />;
}

export function Dot({x, y, radius, color}) {
  const {colors} = useTheme();
  return <Circle cx={x} cy={y} r={radius} fill={colors[color]} />;
}

export function Stroke({path, width = 3, color, isDashed = false}) {
  const {colors} = useTheme();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDashed ? '1 7' : undefined}
    />
  );
}

/** A disc at the top right that carries `path`, a glyph given relative to the disc's centre. */
export function Badge({path, color = 'primary'}) {
  return (
    <>
      <Dot x={170} y={34} radius={17} color={color} />
      <Stroke path={`M170 34 ${path}`} color={color === 'primary' ? 'onPrimary' : 'onAccent'} />
    </>
  );
}

export const GLYPHS = {
  plus: 'm-7 0h14m-7-7v14',
  check: 'm-7 0l5 5l9-10',
  cross: 'm-5-5l10 10m0-10l-10 10',
  exclamation: 'm0-8v9m0 6v1',
  arrowUp: 'm0 7v-14m-6 6l6-6l6 6',
};
