import {Badge, Bar, Dot, GLYPHS, Panel, Stroke} from './shapes';

export function WorkspaceDrawing() {
  return (
    <>
      <Stroke path="M100 70v28M80 70L48 98M120 70l32 28" color="primaryText" isDashed />
      <Panel x={48} y={22} width={104} height={44} />
      <Dot x={71} y={44} radius={12} color="primary" />
      <Stroke path="M66 44l4 4l7-8" width={2.5} color="onPrimary" />
      <Bar x={91} y={35} width={48} color="blueTint" />
      <Bar x={91} y={47} width={30} />
      <Panel x={22} y={100} width={44} height={40} />
      <Dot x={44} y={120} radius={11} color="green" />
      <Panel x={78} y={100} width={44} height={40} />
      <Dot x={100} y={120} radius={11} color="yellow" />
      <Panel x={134} y={100} width={44} height={40} />
      <Dot x={156} y={120} radius={11} color="purple" />
    </>
  );
}

function Documents() {
  return (
    <>
      <Panel x={80} y={22} width={84} height={102} />
      <Panel x={42} y={38} width={90} height={106} />
      <Bar x={56} y={54} width={40} height={9} color="primaryText" />
      <Dot x={61} y={82} radius={5} color="green" />
      <Bar x={72} y={78} width={46} />
      <Dot x={61} y={102} radius={5} color="yellow" />
      <Bar x={72} y={98} width={34} />
      <Dot x={61} y={122} radius={5} color="purple" />
      <Bar x={72} y={118} width={42} />
    </>
  );
}

export function FilesDrawing() {
  return (
    <>
      <Documents />
      <Badge path={GLYPHS.arrowUp} />
    </>
  );
}

export function SuccessDrawing() {
  return (
    <>
      <Documents />
      <Badge path={GLYPHS.check} color="green" />
    </>
  );
}
