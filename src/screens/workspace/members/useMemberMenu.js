import {useTranslation} from 'react-i18next';
import {ConfirmationSheet} from '../../../components/sheets/ConfirmationSheet';
import {MenuSheet} from '../../../components/sheets/MenuSheet';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {changeMemberRole, removeMember} from '../../../redux/thunks/workspaceThunks';

/** Returns a function that opens the actions for a member. `runAction(thunk, successMessage)` performs one. */
export function useMemberMenu(runAction) {
  const {t} = useTranslation();
  const openSheet = useOpenSheet();

  function createMenuItem({textKey, icon, isDestructive, name, thunk}) {
    const getText = key => t(`account.members.${textKey}.${key}`, {name});
    const confirmation = (
      <ConfirmationSheet
        icon={icon}
        title={getText('confirmTitle')}
        message={getText('message')}
        confirmLabel={getText('action')}
        isDestructive={isDestructive}
        onConfirm={() => runAction(thunk, getText('done'))}
      />
    );
    return {icon, isDestructive, label: getText('title'), onPress: () => openSheet(confirmation)};
  }

  return function openMemberMenu({userId, role, name, isCurrentUser}) {
    const roleItem =
      role === 'compiler'
        ? {
            textKey: 'demote',
            icon: 'account-arrow-down-outline',
            thunk: changeMemberRole({userId, role: 'evaluator'}),
          }
        : {
            textKey: 'promote',
            icon: 'account-arrow-up-outline',
            thunk: changeMemberRole({userId, role: 'compiler'}),
          };
    const removalItem = {
      textKey: 'remove',
      icon: 'account-remove-outline',
      isDestructive: true,
      thunk: removeMember(userId),
    };
    const items = isCurrentUser ? [roleItem] : [roleItem, removalItem];
    openSheet(<MenuSheet title={name} items={items.map(item => createMenuItem({...item, name}))} />);
  };
}
