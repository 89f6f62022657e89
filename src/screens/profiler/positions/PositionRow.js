import {isProfiled} from '@facetwise/domain/records.js';
import {useTranslation} from 'react-i18next';
import {RowMenuButton} from '../../../components/buttons/RowMenuButton';
import {IconDisc} from '../../../components/cards/IconDisc';
import {Chip} from '../../../components/chips/Chip';
import {StandardMark} from '../../../components/chips/StandardMark';
import {ListRow} from '../../../components/lists/ListRow';
import {getPositionIcon} from '../../../constants/icons';

export function PositionRow({position, onPress, onMenuPress}) {
  const {t} = useTranslation();
  const badge = isProfiled(position)
    ? {label: t('common.facetCount', {count: position.profile.length}), tone: 'primary'}
    : {label: t('common.unprofiled'), tone: 'neutral'};
  return (
    <ListRow
      label={`${position.title}, ${badge.label}`}
      leading={<IconDisc icon={getPositionIcon(position)} />}
      title={position.title}
      titleVariant="label"
      chip={<Chip {...badge} />}
      accessory={<RowMenuButton name={position.title} onPress={onMenuPress} />}
      onPress={onPress}
    >
      <StandardMark record={position} />
    </ListRow>
  );
}
