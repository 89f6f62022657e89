import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/chips/Chip';

export function RoleChip({role}) {
  const {t} = useTranslation();
  return <Chip label={t(`account.roles.${role}`)} tone={role === 'compiler' ? 'purple' : 'tint'} />;
}
