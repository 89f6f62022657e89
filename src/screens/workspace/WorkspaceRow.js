import {useTranslation} from 'react-i18next';
import {ActionRow} from './ActionRow';
import {RoleChip} from './RoleChip';

export function WorkspaceRow({workspace, ...rowProps}) {
  const {t} = useTranslation();
  return (
    <ActionRow
      icon="domain"
      accent="blue"
      title={workspace.name}
      subtitle={t('account.codeDetail', {code: workspace.code})}
      chip={<RoleChip role={workspace.role} />}
      {...rowProps}
    />
  );
}
