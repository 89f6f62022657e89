import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {Column} from '../../../components/layout/Column';
import {RowGroup} from '../../../components/lists/RowGroup';
import {selectNeedsSignIn, selectWorkspace} from '../../../redux/selectors/connectionSelectors';
import {selectQueueStatus} from '../../../redux/selectors/syncSelectors';
import {SignedOutNotice} from '../SignedOutNotice';
import {LocalSummaryRow} from './LocalSummaryRow';
import {WorkspaceIntroCard} from './WorkspaceIntroCard';
import {WorkspaceMenu} from './WorkspaceMenu';

export function WorkspaceSection() {
  const {t} = useTranslation();
  const workspace = useSelector(selectWorkspace);
  const needsSignIn = useSelector(selectNeedsSignIn);
  // While the queue has entries, the sync bar offers the sign-in.
  const isQueueEmpty = useSelector(selectQueueStatus) === 'empty';

  return (
    <Column>
      <SectionHeader title={t('sync.share.workspace')} />
      {workspace ? (
        <>
          {needsSignIn && isQueueEmpty && <SignedOutNotice />}
          <WorkspaceMenu workspace={workspace} />
        </>
      ) : (
        <>
          <WorkspaceIntroCard />
          <RowGroup>
            <LocalSummaryRow />
          </RowGroup>
        </>
      )}
    </Column>
  );
}
