import {Badge, Bar, Dot, GLYPHS, Panel, Stroke} from './shapes';

export function SearchDrawing() {
  return (
    <>
      <Panel x={24} y={36} width={140} height={36} />
      <Dot x={44} y={54} radius={9} color="blueTint" />
      <Bar x={61} y={50} width={62} />
      <Panel x={24} y={82} width={140} height={36} />
      <Dot x={44} y={100} radius={9} color="purpleTint" />
      <Bar x={61} y={96} width={36} />
      <Stroke path="M152 112l20 20" width={9} color="primaryText" />
      <Dot x={132} y={92} radius={30} color="primaryText" />
      <Dot x={132} y={92} radius={23} color="surface" />
      <Stroke path="M125 85l14 14m0-14l-14 14" width={4} color="orange" />
    </>
  );
}

export function OfflineDrawing() {
  return (
    <>
      <Panel x={36} y={32} width={132} height={100} />
      <Stroke path="M64 72a54 54 0 0 1 76 0" width={8} color="track" />
      <Stroke path="M80 89a31 31 0 0 1 44 0" width={8} color="blueTint" />
      <Dot x={102} y={108} radius={8} color="primaryText" />
      <Badge path={GLYPHS.cross} color="yellow" />
    </>
  );
}

export function ErrorDrawing() {
  return (
    <>
      <Panel x={28} y={32} width={144} height={100} />
      <Bar x={42} y={46} width={52} color="blueTint" />
      <Stroke path="M44 112l24-26l18 14l10-10" width={5} color="primaryText" />
      <Stroke path="M108 82l8-6l18 24l22-22" width={4} color="textSecondary" isDashed />
      <Badge path={GLYPHS.exclamation} color="orange" />
    </>
  );
}
