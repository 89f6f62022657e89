import {compareStrings} from '@facetwise/domain/collections.js';
import {compareNames, getMemberName} from '@facetwise/domain/names.js';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {RowMenuButton} from '../../../components/buttons/RowMenuButton';
import {Avatar} from '../../../components/cards/Avatar';
import {showToast} from '../../../components/feedback/showToast';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {Column} from '../../../components/layout/Column';
import {Screen} from '../../../components/layout/Screen';
import {CardList} from '../../../components/lists/CardList';
import {ListRow} from '../../../components/lists/ListRow';
import {RequestBanner} from '../../../components/workspace/RequestBanner';
import {getQueryData, QueryStatus} from '../../../components/workspace/QueryStatus';
import {useRequest} from '../../../hooks/useRequest';
import {selectAccount, selectWorkspace} from '../../../redux/selectors/connectionSelectors';
import {useGetMembersQuery} from '../../../redux/workspaceApi';
import {InviteCard} from '../membership/InviteCard';
import {RoleChip} from '../RoleChip';
import {WorkspaceGuard} from '../WorkspaceGuard';
import {useMemberMenu} from './useMemberMenu';

/** Returns `members` with their display `name`, compilers first. */
function createMemberItems(members, account) {
  return members
    .map(member => ({
      ...member,
      name: getMemberName(member),
      isCurrentUser: member.userId === account.userId,
    }))
    .sort(
      (first, second) => compareStrings(first.role, second.role) || compareNames(first.name, second.name),
    );
}

function MemberList() {
  const {t} = useTranslation();
  const account = useSelector(selectAccount);
  const workspace = useSelector(selectWorkspace);
  const query = useGetMembersQuery();
  const members = getQueryData(query)?.members;
  const request = useRequest();
  const openMemberMenu = useMemberMenu((thunk, successMessage) =>
    request.runRequest(thunk, () => {
      showToast(successMessage);
      query.refetch();
    }),
  );

  function renderMember(member) {
    const {name, email, displayName, role, isCurrentUser} = member;
    return (
      <ListRow
        leading={<Avatar name={name} />}
        title={isCurrentUser ? t('account.members.you', {name}) : name}
        subtitle={displayName && email}
        chip={<RoleChip role={role} />}
        isChipBelow
        accessory={<RowMenuButton name={name} onPress={() => openMemberMenu(member)} />}
      />
    );
  }

  return (
    <Screen
      title={t('account.members.title')}
      subtitle={workspace.name}
      headerContent={<RequestBanner request={request} />}
    >
      {!members && <QueryStatus query={query} />}
      {members && (
        <CardList
          data={createMemberItems(members, account)}
          keyExtractor={member => member.userId}
          renderRow={renderMember}
          ListHeaderComponent={
            <Column gap="lg">
              {members.length === 1 && <InviteCard workspace={workspace} />}
              <SectionHeader title={t('account.members.count', {count: members.length})} />
            </Column>
          }
        />
      )}
    </Screen>
  );
}

export function MembersScreen() {
  const {t} = useTranslation();
  return (
    <WorkspaceGuard compilerScreenTitle={t('account.members.title')}>
      <MemberList />
    </WorkspaceGuard>
  );
}
