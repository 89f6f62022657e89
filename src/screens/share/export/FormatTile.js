import {useTranslation} from 'react-i18next';
import {ActionTile} from '../../../components/cards/ActionTile';
import {Icon} from '../../../components/text/Icon';

const DISC_PROPS = {
  csv: {icon: 'file-table-outline', accent: 'green'},
  json: {icon: 'code-json', accent: 'purple'},
};

export function FormatTile({fileFormat, isSelected, onPress}) {
  const {t} = useTranslation();
  const title = fileFormat.toUpperCase();
  const description = t(`files.format.${fileFormat}`);
  return (
    <ActionTile
      {...DISC_PROPS[fileFormat]}
      role="radio"
      label={`${title}, ${description}`}
      aria-checked={isSelected}
      title={title}
      description={description}
      indicator={
        isSelected ? <Icon name="check-circle" color="primaryText" /> : <Icon name="circle-outline" />
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
