import {IconDisc} from '../../components/cards/IconDisc';
import {ListRow} from '../../components/lists/ListRow';

/** A ListRow with an icon that opens a screen or starts an action. */
export function ActionRow({
  icon,
  isDestructive = false,
  accent = isDestructive ? 'pink' : undefined,
  ...rowProps
}) {
  return (
    <ListRow
      leading={<IconDisc icon={icon} accent={accent} />}
      titleColor={isDestructive ? 'errorText' : 'textPrimary'}
      hasChevron={!isDestructive}
      {...rowProps}
    />
  );
}
