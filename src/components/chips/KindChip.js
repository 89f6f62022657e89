import {useTranslation} from 'react-i18next';
import {Chip} from './Chip';

export function KindChip({kind}) {
  const {t} = useTranslation();
  return <Chip label={t(`common.kind.${kind}`)} tone={kind === 'candidate' ? 'purple' : 'neutral'} />;
}
