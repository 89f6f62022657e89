import {useTranslation} from 'react-i18next';
import {Chip} from './Chip';

const CHIP_PROPS = {
  draft: {tone: 'yellow'},
  complete: {tone: 'green'},
  pending: {tone: 'orange'},
  submitted: {tone: 'primary', icon: 'lock'},
};

export function StatusChip({status}) {
  const {t} = useTranslation();
  return <Chip label={t(`common.status.${status}`)} {...CHIP_PROPS[status]} />;
}
