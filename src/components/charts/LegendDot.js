import {Disc} from '../cards/Disc';

export function LegendDot({color}) {
  return <Disc color={color} size={8} />;
}
