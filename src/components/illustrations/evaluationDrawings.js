import {Badge, Bar, Dot, GLYPHS, Panel, Stroke} from './shapes';

export function PeopleDrawing() {
  return (
    <>
      <Panel x={20} y={34} width={158} height={46} />
      <Dot x={46} y={57} radius={13} color="blue" />
      <Bar x={68} y={47} width={70} height={8} color="blueTint" />
      <Bar x={68} y={61} width={44} />
      <Panel x={32} y={90} width={136} height={40} />
      <Dot x={54} y={110} radius={10} color="purple" />
      <Bar x={72} y={106} width={60} />
      <Badge path={GLYPHS.plus} />
    </>
  );
}

export function ProfileDrawing() {
  return (
    <>
      <Panel x={26} y={26} width={148} height={112} />
      <Bar x={40} y={42} width={54} height={12} color="blue" />
      <Bar x={97} y={42} width={32} height={12} color="green" />
      <Bar x={132} y={42} width={20} height={12} color="purple" />
      <Dot x={46} y={74} radius={6} color="blue" />
      <Bar x={59} y={70} width={66} />
      <Bar x={140} y={68} width={20} height={12} color="blueTint" />
      <Dot x={46} y={96} radius={6} color="green" />
      <Bar x={59} y={92} width={48} />
      <Bar x={140} y={90} width={20} height={12} color="greenTint" />
      <Dot x={46} y={118} radius={6} color="purple" />
      <Bar x={59} y={114} width={58} />
      <Bar x={140} y={112} width={20} height={12} color="purpleTint" />
      <Badge path={GLYPHS.plus} />
    </>
  );
}

export function RatingDrawing() {
  return (
    <>
      <Panel x={18} y={30} width={154} height={48} />
      <Bar x={32} y={41} width={56} color="blueTint" />
      <Bar x={32} y={59} width={126} height={6} />
      <Bar x={32} y={59} width={104} height={6} color="primaryText" />
      <Dot x={134} y={62} radius={9} color="primaryText" />
      <Panel x={30} y={88} width={154} height={48} />
      <Bar x={44} y={99} width={42} color="greenTint" />
      <Bar x={44} y={117} width={126} height={6} />
      <Bar x={44} y={117} width={72} height={6} color="green" />
      <Dot x={114} y={120} radius={9} color="green" />
      <Badge path={GLYPHS.check} color="yellow" />
    </>
  );
}

export function RankingDrawing() {
  return (
    <>
      <Panel x={28} y={84} width={44} height={54} />
      <Dot x={50} y={66} radius={12} color="blue" />
      <Bar x={39} y={97} width={22} color="blueTint" />
      <Panel x={78} y={58} width={44} height={80} />
      <Dot x={100} y={35} radius={17} color="yellow" />
      <Stroke path="M96 30l5-3v16" color="onAccent" />
      <Bar x={89} y={71} width={22} color="primaryText" />
      <Panel x={128} y={100} width={44} height={38} />
      <Dot x={150} y={82} radius={12} color="purple" />
      <Bar x={139} y={113} width={22} color="purpleTint" />
    </>
  );
}

export function ReportDrawing() {
  return (
    <>
      <Panel x={26} y={28} width={148} height={108} />
      <Bar x={40} y={41} width={52} color="blueTint" />
      <Bar x={44} y={94} width={20} height={28} color="purple" />
      <Bar x={74} y={76} width={20} height={46} color="blue" />
      <Bar x={104} y={84} width={20} height={38} color="yellow" />
      <Bar x={134} y={60} width={20} height={62} color="green" />
      <Badge path={GLYPHS.check} />
    </>
  );
}
